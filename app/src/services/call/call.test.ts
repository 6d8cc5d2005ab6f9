import { EventEmitter } from 'node:events';
import type { CallSignal } from '@furasira/contract/rules/calls';
import { afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import type { Calls, PeerEvents, StatsEntry } from '../../device/calls';
import { Call } from './call';
import { CALL_START } from './call-state';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function fakePeer(events: PeerEvents) {
  return {
    connectionState: 'new',
    localDescription: { sdp: 'own description' },
    described: false,
    candidates: [] as string[],
    stats: [] as StatsEntry[],
    addTrack: () => ({ replaceTrack: async () => undefined }),
    addTransceiver: vi.fn(),
    setLocalDescription: async () => undefined,
    async setRemoteDescription() {
      await Promise.resolve();
      this.described = true;
    },
    async addIceCandidate({ candidate }: { candidate: string }) {
      if (!this.described) throw new Error('The remote description was null');
      this.candidates.push(candidate);
    },
    async getStats() {
      return this.stats;
    },
    close: vi.fn(),
    become(state: string) {
      this.connectionState = state;
      events.onStateChange();
    },
  };
}

async function startCall(side: 'doctor' | 'patient', { cameraAllowed = true, hangUpAtOnce = false } = {}) {
  const peers: ReturnType<typeof fakePeer>[] = [];
  const sent: CallSignal[] = [];
  const tracks = { audio: { enabled: true }, video: { enabled: true } };
  const openFeeds = new Set<object>();
  const calls: Calls = {
    async capture(source) {
      if ('video' in source && !cameraAllowed) throw new Error('Permission denied');
      const feed = { getTracks: () => ['video' in source ? tracks.video : tracks.audio] };
      openFeeds.add(feed);
      return feed;
    },
    release: (feed) => void openFeeds.delete(feed),
    connect: (_iceServers, events) => peers[peers.push(fakePeer(events)) - 1]!,
    Player: () => null,
  };

  const socket = new EventEmitter();
  const fromServer = socket.emit.bind(socket);
  Object.assign(socket, {
    connected: true,
    emit: (_name: string, _callId: string, payload: CallSignal | ((admission: object) => void)) =>
      typeof payload === 'function' ? payload({ iceServers: [] }) : sent.push(payload),
  });

  let state = CALL_START;
  const call = new Call({
    calls,
    side,
    callId: 'call',
    socket: socket as never,
    onChange: (next) => (state = next),
  });
  onTestFinished(() => call.hangUp());
  const started = call.start();
  if (hangUpAtOnce) call.hangUp();
  await started;

  return {
    call,
    peers,
    tracks,
    openFeeds,
    state: () => state,
    sentOf: (kind: CallSignal['kind']) => sent.filter((signal) => signal.kind === kind),
    async receive(...signals: CallSignal[]) {
      for (const signal of signals) fromServer('call:signal', 'call', signal);
      await vi.advanceTimersByTimeAsync(0);
    },
  };
}

const OFFER = { kind: 'offer', attempt: 'new', sdp: 'their description' } as const;
const candidate = (attempt: string, address: string): CallSignal => ({
  kind: 'candidate',
  attempt,
  candidate: { candidate: address, sdpMid: '0', sdpMLineIndex: 0 },
});

test('candidates that arrive before the offer are kept, and those of an older attempt are not', async () => {
  const { peers, receive, sentOf } = await startCall('patient');
  await receive(candidate('old', 'stale'), candidate('new', 'early'), OFFER, candidate('new', 'meanwhile'));
  await receive(candidate('new', 'late'));

  expect(peers[0]!.candidates).toEqual(['early', 'meanwhile', 'late']);
  expect(sentOf('answer')).toEqual([{ kind: 'answer', attempt: 'new', sdp: 'own description' }]);
});

test('after a drop, the doctor asks again until the patient answers, on a new connection', async () => {
  const { peers, receive, sentOf, state } = await startCall('doctor');
  await receive({ kind: 'hello' });
  peers[0]!.become('connected');
  await vi.advanceTimersByTimeAsync(60_000);
  expect(sentOf('hello')).toHaveLength(1);

  peers[0]!.become('failed');
  await vi.advanceTimersByTimeAsync(25_000);
  expect([state().phase, sentOf('hello').length]).toEqual(['reconnecting', 3]);

  await receive({ kind: 'hello' });
  peers[1]!.become('connected');
  expect(peers[0]!.close).toHaveBeenCalled();
  expect([state().phase, sentOf('offer').length]).toEqual(['connected', 2]);
});

test.each([
  { type: 'remote-inbound-rtp', fractionLost: 0.3 },
  { type: 'remote-inbound-rtp', roundTripTime: 2.5 },
  { type: 'candidate-pair', availableOutgoingBitrate: 40_000 },
])(
  'a link that stays weak goes audio only on both sides, and a passing hitch does not: %o',
  async (weakness) => {
    const { call, peers, receive, sentOf, state, tracks } = await startCall('patient');
    await receive(OFFER);
    peers[0]!.become('connected');
    const lasting = async (seconds: number, stats: StatsEntry[]) => {
      peers[0]!.stats = stats;
      await vi.advanceTimersByTimeAsync(seconds * 1000);
      return state().audioOnly;
    };

    expect([await lasting(4, [weakness]), await lasting(2, []), await lasting(4, [weakness])]).not.toContain(
      true,
    );
    expect(await lasting(2, [weakness])).toBe(true);
    expect(sentOf('audioOnly')).toEqual([{ kind: 'audioOnly', on: true }]);
    expect(tracks).toEqual({ audio: { enabled: true }, video: { enabled: false } });

    call.setAudioOnly(false);
    expect(tracks.video.enabled).toBe(true);
  },
);

test('the other side cannot turn on a camera that was switched off', async () => {
  const { call, receive, tracks } = await startCall('patient');
  await call.toggle('camera');
  await receive({ kind: 'audioOnly', on: true }, { kind: 'audioOnly', on: false });
  expect(tracks.video.enabled).toBe(false);
});

test('with the camera refused, the call goes on by voice and still receives a picture', async () => {
  const { peers, receive, sentOf } = await startCall('doctor', { cameraAllowed: false });
  await receive({ kind: 'hello' });
  expect(peers[0]!.addTransceiver).toHaveBeenCalledExactlyOnceWith('video', { direction: 'recvonly' });
  expect(sentOf('sending').at(-1)).toEqual({ kind: 'sending', microphone: true, camera: false });
});

test('hanging up leaves no microphone or camera open, even in the middle of opening one', async () => {
  expect((await startCall('patient', { hangUpAtOnce: true })).openFeeds.size).toBe(0);

  const { call, openFeeds } = await startCall('patient');
  const flipping = Promise.all([call.flipCamera(), call.flipCamera()]);
  call.hangUp();
  await flipping;
  expect(openFeeds.size).toBe(0);
});
