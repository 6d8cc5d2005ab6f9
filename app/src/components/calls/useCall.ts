import { useEffect, useRef, useState } from 'react';
import { useSocket } from '../../context/session';
import { useDevice } from '../../device';
import { Call } from '../../services/call/call';
import { CALL_START, type CallState, type Sending } from '../../services/call/call-state';

export interface CallActions {
  toggle: (source: keyof Sending) => void;
  flipCamera: () => void;
  setAudioOnly: (on: boolean) => void;
}

/** Holds the call for as long as the component is mounted. */
export function useCall(callId: string, side: 'doctor' | 'patient'): [CallState, CallActions] {
  const { calls } = useDevice();
  const socket = useSocket();
  const [state, setState] = useState(CALL_START);
  const held = useRef<Call>(undefined);

  useEffect(() => {
    if (!socket) return undefined;
    const call = new Call({ calls, socket, callId, side, onChange: setState });
    held.current = call;
    void call.start();
    return () => call.hangUp();
  }, [calls, socket, callId, side]);

  return [
    state,
    {
      toggle: (source) => void held.current?.toggle(source),
      flipCamera: () => void held.current?.flipCamera(),
      setAudioOnly: (on) => held.current?.setAudioOnly(on),
    },
  ];
}
