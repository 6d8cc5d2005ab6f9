import type { CallAdmission, CallSignal } from '@furasira/contract/rules/calls';
import { id } from '@furasira/contract/schemas';
import { z } from 'zod';
import type { CallerSocket, Realtime } from '../../platform/realtime';
import type { Services } from '../../platform/services';
import { consultationsOf } from './read-consultation';
import { iceServersFor } from './turn-credentials';

const attempt = z.string().max(40);
const callSignal: z.ZodType<CallSignal> = z.discriminatedUnion('kind', [
  z.object({ kind: z.enum(['hello', 'bye']) }),
  z.object({ kind: z.enum(['offer', 'answer']), attempt, sdp: z.string() }),
  z.object({
    kind: z.literal('candidate'),
    attempt,
    candidate: z.object({
      candidate: z.string(),
      sdpMid: z.string().nullable(),
      sdpMLineIndex: z.int().nullable(),
    }),
  }),
  z.object({ kind: z.literal('sending'), microphone: z.boolean(), camera: z.boolean() }),
  z.object({ kind: z.literal('audioOnly'), on: z.boolean() }),
]);

/** Each side of a call is a room. The phone that joined it last holds the call. */
function seat(callId: string, side: 'doctor' | 'patient'): string {
  return `call:${callId}:${side}`;
}

export function closeCall(realtime: Realtime, callId: string): void {
  const seats = [seat(callId, 'doctor'), seat(callId, 'patient')];
  realtime.in(seats).socketsLeave(seats);
}

export function relayCalls({ db, settings, log }: Services, socket: CallerSocket): void {
  const side = socket.data.role === 'doctor' ? 'doctor' : 'patient';
  const otherSide = side === 'doctor' ? 'patient' : 'doctor';

  async function admit(callId: string): Promise<CallAdmission> {
    const isLive =
      id.safeParse(callId).success &&
      (await consultationsOf(db, socket.data)
        .select('id')
        .where((eb) => eb.and({ callId, status: 'live', mode: 'video' }))
        .executeTakeFirst());
    if (!isLive) return { error: 'not_found' };

    const ownSeat = seat(callId, side);
    socket.to(ownSeat).emit('call:moved', callId);
    await socket.join(ownSeat);
    return { iceServers: iceServersFor(settings, callId) };
  }

  socket.on('call:join', (callId, answer) => {
    if (typeof answer !== 'function') return;
    admit(callId).then(answer, (err: unknown) => {
      log.error({ err }, 'call not joined');
      answer({ error: 'internal' });
    });
  });

  socket.on('call:signal', (callId, sent) => {
    const signal = callSignal.safeParse(sent).data;
    if (signal && typeof callId === 'string' && socket.rooms.has(seat(callId, side)))
      socket.to(seat(callId, otherSide)).emit('call:signal', callId, signal);
  });
}
