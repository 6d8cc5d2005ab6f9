import type { CallSignal, IceCandidate, IceServer } from '@furasira/contract/rules/calls';
import type { Calls, MediaFeed, PeerConnection, StatsEntry, TrackSender } from '../../device/calls';
import type { OwnMedia } from './own-media';

const MOST_LOSS = 0.15;
const LONGEST_ROUND_TRIP_SECONDS = 1.5;
const LEAST_BITS_PER_SECOND = 80_000;

function tellsOfWeakness({
  type,
  fractionLost = 0,
  roundTripTime = 0,
  availableOutgoingBitrate = Infinity,
}: StatsEntry): boolean {
  if (type === 'remote-inbound-rtp')
    return fractionLost > MOST_LOSS || roundTripTime > LONGEST_ROUND_TRIP_SECONDS;
  return type === 'candidate-pair' && availableOutgoingBitrate < LEAST_BITS_PER_SECOND;
}

interface Parts {
  calls: Calls;
  media: OwnMedia;
  iceServers: IceServer[];
  send: (signal: CallSignal) => void;
  onFeed: (feed: MediaFeed | undefined) => void;
  onStateChange: () => void;
}

/** One attempt to connect the two phones. After a drop it is replaced, never repaired. */
export class PeerLink {
  private readonly peer: PeerConnection;
  private readonly cameraSender: TrackSender | undefined;
  /** Candidates cannot be used before the other side's description. Undefined once that is in. */
  private heldCandidates: IceCandidate[] | undefined = [];
  private closed = false;

  constructor(
    readonly attempt: string,
    private readonly parts: Parts,
  ) {
    this.peer = parts.calls.connect(parts.iceServers, {
      onCandidate: (event) => {
        if (!event.candidate) return;
        const { candidate, sdpMid = null, sdpMLineIndex = null } = event.candidate;
        parts.send({ kind: 'candidate', attempt, candidate: { candidate, sdpMid, sdpMLineIndex } });
      },
      onTrack: ({ streams }) => {
        if (!this.closed) parts.onFeed(streams[0]);
      },
      onStateChange: () => {
        if (!this.closed) parts.onStateChange();
      },
    });
    this.attach('audio', parts.media.microphone);
    this.cameraSender = this.attach('video', parts.media.camera);
  }

  get connected(): boolean {
    return this.peer.connectionState === 'connected';
  }

  async describe(kind: 'offer' | 'answer'): Promise<void> {
    await this.peer.setLocalDescription();
    const sdp = this.peer.localDescription?.sdp;
    if (sdp && !this.closed) this.parts.send({ kind, attempt: this.attempt, sdp });
  }

  async accept(type: 'offer' | 'answer', sdp: string): Promise<void> {
    await this.peer.setRemoteDescription({ type, sdp });
    const held = this.heldCandidates ?? [];
    this.heldCandidates = undefined;
    for (const candidate of held) this.addCandidate(candidate);
    if (type === 'offer') await this.describe('answer');
  }

  addCandidate(candidate: IceCandidate): void {
    if (this.heldCandidates) this.heldCandidates.push(candidate);
    // One unusable address leaves the others to be tried.
    else this.peer.addIceCandidate(candidate).catch(() => undefined);
  }

  /** False when this link was made without a camera, and so cannot take one. */
  async replaceCamera(feed: MediaFeed | undefined): Promise<boolean> {
    await this.cameraSender?.replaceTrack(feed?.getTracks()[0] ?? null);
    return this.cameraSender !== undefined;
  }

  async isWeak(): Promise<boolean> {
    const entries: StatsEntry[] = [];
    (await this.peer.getStats()).forEach((entry) => entries.push(entry));
    return entries.some(tellsOfWeakness);
  }

  close(): void {
    this.closed = true;
    this.peer.close();
  }

  private attach(kind: 'audio' | 'video', feed: MediaFeed | undefined): TrackSender | undefined {
    const track = feed?.getTracks()[0];
    // Both tracks travel as one stream, which keeps lips and voice together.
    if (feed && track) return this.peer.addTrack(track, this.parts.media.microphone ?? feed);
    this.peer.addTransceiver(kind, { direction: 'recvonly' });
    return undefined;
  }
}
