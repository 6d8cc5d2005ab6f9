export interface IceServer {
  urls: string[];
  username: string;
  credential: string;
}

export interface IceCandidate {
  candidate: string;
  sdpMid: string | null;
  sdpMLineIndex: number | null;
}

/**
 * What the two sides of a call tell each other. Only the doctor offers, so offers never cross; either side asks
 * for a new connection with `hello`. Signals can overtake each other, so each names the `attempt` that it belongs to.
 */
export type CallSignal =
  | { kind: 'hello' }
  | { kind: 'bye' }
  | { kind: 'offer' | 'answer'; attempt: string; sdp: string }
  | { kind: 'candidate'; attempt: string; candidate: IceCandidate }
  | { kind: 'sending'; microphone: boolean; camera: boolean }
  | { kind: 'audioOnly'; on: boolean };

export type CallAdmission = { iceServers: IceServer[] } | { error: 'not_found' | 'internal' };

export interface CallEventsFromServer {
  'call:signal': (callId: string, signal: CallSignal) => void;
  /** Another phone has taken this side of the call. */
  'call:moved': (callId: string) => void;
}

export interface CallEventsFromApp {
  'call:join': (callId: string, answer: (admission: CallAdmission) => void) => void;
  'call:signal': (callId: string, signal: CallSignal) => void;
}
