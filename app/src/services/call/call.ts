import type { CallSignal, IceServer } from '@furasira/contract/rules/calls';
import type { Calls } from '../../device/calls';
import type { AppSocket } from '../socket';
import { CALL_START, sendingOf, type CallState, type Sending } from './call-state';
import { OwnMedia } from './own-media';
import { PeerLink } from './peer-link';

const CHECK_EVERY_MS = 2000;
const CHECKS_BEFORE_REJOINING = 6;
const CHECKS_BEFORE_AUDIO_ONLY = 3;

interface Parts {
  calls: Calls;
  socket: AppSocket;
  callId: string;
  side: 'doctor' | 'patient';
  onChange: (state: CallState) => void;
}

/** A step that fails leaves the call unconnected, and the next checks start it over. */
function tryStep(step: Promise<unknown> | undefined): void {
  step?.catch(() => undefined);
}

/** One side of a video consultation, from opening the camera to hanging up. */
export class Call {
  private state = CALL_START;
  private readonly media: OwnMedia;
  private link: PeerLink | undefined;
  private iceServers: IceServer[] = [];
  private earlyCandidates: Extract<CallSignal, { kind: 'candidate' }>[] = [];
  private timer: ReturnType<typeof setInterval> | undefined;
  private stalledChecks = 0;
  private weakChecks = 0;
  private capturing = false;
  private ended = false;

  constructor(private readonly parts: Parts) {
    this.media = new OwnMedia(parts.calls);
  }

  async start(): Promise<void> {
    await this.capture(() => this.media.open(this.state.facing));
    if (this.ended) return;
    this.parts.socket.on('connect', this.join).on('call:signal', this.receive).on('call:moved', this.giveWay);
    this.timer = setInterval(() => tryStep(this.check()), CHECK_EVERY_MS);
    this.join();
  }

  hangUp(): void {
    this.send({ kind: 'bye' });
    this.ended = true;
    clearInterval(this.timer);
    this.parts.socket
      .off('connect', this.join)
      .off('call:signal', this.receive)
      .off('call:moved', this.giveWay);
    this.dropLink();
    this.media.close();
  }

  /** Switches a source on or off. One that was refused is asked for again. */
  async toggle(source: keyof Sending): Promise<void> {
    const { switchedOn, refused, facing } = this.state;
    if (!refused[source])
      return this.changeSending({ switchedOn: { ...switchedOn, [source]: !switchedOn[source] } });
    await this.capture(() => this.media.open(facing));
    if (!this.state.refused[source]) this.send({ kind: 'hello' });
  }

  async flipCamera(): Promise<void> {
    if (this.capturing) return;
    const facing = this.state.facing === 'user' ? 'environment' : 'user';
    this.change({ facing, ownFeed: undefined });
    await this.capture(() => this.media.turnCamera(facing));
    if (!(await this.link?.replaceCamera(this.media.camera).catch(() => false))) this.send({ kind: 'hello' });
  }

  setAudioOnly(on: boolean): void {
    this.send({ kind: 'audioOnly', on });
    this.changeSending({ audioOnly: on });
  }

  private readonly join = (): void => {
    const { socket, callId } = this.parts;
    this.stalledChecks = 0;
    if (!socket.connected) return;
    socket.emit('call:join', callId, (admission) => {
      if ('error' in admission) return;
      this.iceServers = admission.iceServers;
      if (this.link?.connected) this.tellSending();
      else this.send({ kind: 'hello' });
    });
  };

  private readonly receive = (callId: string, signal: CallSignal): void => {
    if (callId !== this.parts.callId) return;
    switch (signal.kind) {
      case 'hello':
        if (this.parts.side === 'patient') return this.send(signal);
        return tryStep(this.openLink(Math.random().toString(36)).describe('offer'));
      case 'offer':
        return tryStep(this.openLink(signal.attempt).accept('offer', signal.sdp));
      case 'answer':
        return tryStep(this.linkOf(signal)?.accept('answer', signal.sdp));
      case 'candidate':
        if (!this.linkOf(signal)) this.earlyCandidates.push(signal);
        return this.linkOf(signal)?.addCandidate(signal.candidate);
      case 'sending':
        return this.change({ otherSends: signal });
      case 'audioOnly':
        return this.changeSending({ audioOnly: signal.on });
      case 'bye':
        this.dropLink();
        return this.change({ phase: 'alone', otherFeed: undefined });
    }
  };

  private readonly giveWay = (callId: string): void => {
    if (callId !== this.parts.callId) return;
    this.change({ phase: 'moved', ownFeed: undefined, otherFeed: undefined });
    // Ended first, so that no `bye` cuts off the phone that took over.
    this.ended = true;
    this.hangUp();
  };

  private readonly send = (signal: CallSignal): void => {
    if (!this.ended) this.parts.socket.emit('call:signal', this.parts.callId, signal);
  };

  private linkOf({ attempt }: { attempt: string }): PeerLink | undefined {
    return this.link?.attempt === attempt ? this.link : undefined;
  }

  private openLink(attempt: string): PeerLink {
    this.dropLink();
    const link = new PeerLink(attempt, {
      calls: this.parts.calls,
      media: this.media,
      iceServers: this.iceServers,
      send: this.send,
      onFeed: (otherFeed) => this.change({ otherFeed }),
      onStateChange: () => this.followLink(),
    });
    this.link = link;
    for (const early of this.earlyCandidates.splice(0)) this.linkOf(early)?.addCandidate(early.candidate);
    this.followLink();
    return link;
  }

  private dropLink(): void {
    this.link?.close();
    this.link = undefined;
  }

  private followLink(): void {
    this.stalledChecks = 0;
    if (this.link?.connected) {
      this.change({ phase: 'connected' });
      if (this.state.audioOnly) this.send({ kind: 'audioOnly', on: true });
      this.tellSending();
    } else if (this.state.phase !== 'connecting') {
      this.change({ phase: 'reconnecting' });
    }
  }

  private async check(): Promise<void> {
    if (!this.link?.connected) {
      this.stalledChecks += 1;
      if (this.stalledChecks >= CHECKS_BEFORE_REJOINING) this.join();
      return;
    }
    const weak = sendingOf(this.state).camera && (await this.link.isWeak());
    this.weakChecks = weak ? this.weakChecks + 1 : 0;
    if (this.weakChecks >= CHECKS_BEFORE_AUDIO_ONLY) this.setAudioOnly(true);
  }

  private async capture(open: () => Promise<void>): Promise<void> {
    if (this.capturing) return;
    this.capturing = true;
    await open();
    this.capturing = false;
    const { microphone, camera } = this.media;
    this.changeSending({ ownFeed: camera, refused: { microphone: !microphone, camera: !camera } });
  }

  private changeSending(changes: Partial<CallState>): void {
    this.weakChecks = 0;
    this.change(changes);
    this.media.send(sendingOf(this.state));
    this.tellSending();
  }

  private tellSending(): void {
    this.send({ kind: 'sending', ...sendingOf(this.state) });
  }

  private change(changes: Partial<CallState>): void {
    this.state = { ...this.state, ...changes };
    if (!this.ended) this.parts.onChange(this.state);
  }
}
