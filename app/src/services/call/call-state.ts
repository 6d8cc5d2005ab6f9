import type { Facing, MediaFeed } from '../../device/calls';

export interface Sending {
  microphone: boolean;
  camera: boolean;
}

export interface CallState {
  /** `alone`: the other side hung up. `moved`: another phone took this side. */
  phase: 'connecting' | 'connected' | 'reconnecting' | 'alone' | 'moved';
  switchedOn: Sending;
  refused: Sending;
  facing: Facing;
  /** Neither side sends a picture. */
  audioOnly: boolean;
  ownFeed?: MediaFeed | undefined;
  otherFeed?: MediaFeed | undefined;
  otherSends: Sending;
}

export const CALL_START: CallState = {
  phase: 'connecting',
  switchedOn: { microphone: true, camera: true },
  refused: { microphone: false, camera: false },
  facing: 'user',
  audioOnly: false,
  otherSends: { microphone: true, camera: true },
};

export function sendingOf({ switchedOn, refused, audioOnly }: CallState): Sending {
  return {
    microphone: switchedOn.microphone && !refused.microphone,
    camera: switchedOn.camera && !refused.camera && !audioOnly,
  };
}
