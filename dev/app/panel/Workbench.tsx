import './workbench.css';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { logins } from '../../demo/logins';

interface DevState {
  now: string;
  staffWorking: boolean;
  codes: { identifier: string; code: string }[];
}

const JUMPS = { '15 min': 15, '1 h': 60, '7 h': 420, '1 day': 1440, '1 month': 44_640 };
const SAMPLES = ['printed', 'handwritten', 'shadowed'];

/** The app at phone size, in a frame of its own so that it measures a phone's window, beside the dev controls. */
export function Workbench({ apiUrl }: { apiUrl: string }): ReactNode {
  const [state, setState] = useState<DevState>();
  const [launches, setLaunches] = useState(0);

  const refresh = useCallback(() => {
    fetch(`${apiUrl}/dev/state`)
      .then((response) => response.json() as Promise<DevState>)
      .then(setState, () => setState(undefined));
  }, [apiUrl]);

  useEffect(() => {
    refresh();
    const timer = setInterval(refresh, 1500);
    return () => clearInterval(timer);
  }, [refresh]);

  function post(path: string, body: object): Promise<Response> {
    const request = {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    };
    return fetch(`${apiUrl}/dev/${path}`, request).finally(refresh);
  }

  async function signInAs(identifier: string): Promise<void> {
    const { token } = (await (await post('sessions', { identifier })).json()) as { token: string };
    sessionStorage.clear();
    sessionStorage.setItem('apiUrl', apiUrl);
    sessionStorage.setItem('token', token);
    setLaunches(launches + 1);
  }

  return (
    <main className="workbench">
      <iframe key={launches} title="Furasira" src="/?phone" allow="camera; microphone; geolocation" />
      <aside>
        <h1>Furasira dev panel</h1>
        <h2>Sign in as</h2>
        <p>Each browser tab keeps its own sign-in.</p>
        <div className="logins">
          {Object.entries(logins).map(([login, { name, phone }]) => (
            <button key={login} onClick={() => void signInAs(phone)}>
              <b>{login.replace(/[A-Z]/, ' $&').toLowerCase()}</b> {name}
            </button>
          ))}
        </div>

        <h2>Latest codes</h2>
        {state?.codes.length === 0 && <p>Sign-in codes appear here.</p>}
        {state?.codes.map(({ identifier, code }) => (
          <p key={identifier + code}>
            <b>{code}</b> for {identifier}
          </p>
        ))}

        <h2>Sample photos</h2>
        <p>Save one, then pick it in the app.</p>
        <div className="row">
          {SAMPLES.map((name) => (
            <a key={name} href={`/samples/${name}.jpg`} download>
              <img src={`/samples/${name}.jpg`} alt={`A ${name} prescription`} />
            </a>
          ))}
        </div>

        <h2>Clock</h2>
        <p>
          {state
            ? `${new Date(state.now).toUTCString().slice(0, -7)} in Bamako`
            : 'The server is not answering.'}
        </p>
        <div className="row">
          {Object.entries(JUMPS).map(([label, advanceMinutes]) => (
            <button key={label} onClick={() => void post('clock', { advanceMinutes })}>
              + {label}
            </button>
          ))}
        </div>

        <h2>Demo staff</h2>
        <p>They quote, prepare and deliver. Pause them to play those roles yourself.</p>
        <button onClick={() => void post('staff', { working: !state?.staffWorking })}>
          {state?.staffWorking ? 'Pause the demo staff' : 'Resume the demo staff'}
        </button>
      </aside>
    </main>
  );
}
