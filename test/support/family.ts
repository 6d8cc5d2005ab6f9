import type { RequestOf } from '@furasira/contract/api';
import { ApiClient } from '@furasira/dev/server/api-client';
import type { TestServer, TestUser } from './server';

export const PDF = Buffer.from('%PDF-1.4\n');

/** A child of nine, unless told otherwise. The guardian needs Freemium. */
export async function addDependant(
  guardian: TestUser,
  person: Partial<RequestOf<'POST /family'>['body']> = {},
) {
  const body = { name: 'Adama', birthDate: '2018-03-02', relation: 'child' as const, ...person };
  return (await guardian.call('POST /family', { body })).profileId;
}

/** A report with a PDF. */
export async function addReport(author: ApiClient, profileId: string, title = 'Analyse de sang') {
  const { fileRef } = (await author.upload('POST /media', PDF)).data!;
  const { id } = await author.call('POST /profiles/:id/records', {
    params: { id: profileId },
    body: { type: 'report', title, date: '2027-01-05', fileRefs: [fileRef] },
  });
  return { id, fileRef };
}

/** The titles in a record, or the refusal. */
export async function titlesIn(reader: ApiClient, profileId: string) {
  const { data, error } = await reader.attempt('GET /profiles/:id/records', { params: { id: profileId } });
  return data?.items.map(({ title }) => title).sort() ?? error;
}

/** Signed in by e-mail, with no name or birth date yet. */
export async function addNewcomer(server: TestServer) {
  const payload = { identifier: `${crypto.randomUUID()}@example.org` };
  const session = await server.api.inject({ method: 'POST', url: '/dev/sessions', payload });
  return new ApiClient(server.url, session.json().token);
}

export async function invite(holder: TestUser, invitee: ApiClient, body: RequestOf<'POST /invites'>['body']) {
  const { code } = await holder.call('POST /invites', { body });
  return invitee.attempt('POST /invites/redeem', { body: { code } });
}

export function advanceTo(server: TestServer, moment: string) {
  return server.advance(Math.ceil((Date.parse(moment) - server.services.clock.now().getTime()) / 60_000));
}

/** Gives the courier's five wrong codes. */
export async function lockHandover(courier: TestUser, order: { id: string; handoverCode: string | null }) {
  const body = { code: order.handoverCode === '0000' ? '1111' : '0000' };
  for (let tries = 0; tries < 5; tries += 1)
    await courier.attempt('POST /deliveries/:id/hand-over', { params: { id: order.id }, body });
}
