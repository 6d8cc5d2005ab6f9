import type { Stage } from './stage';

const ORDINARY =
  'Bonjour, j’ai bien lu votre message. Depuis quand cela dure-t-il ? Prenez un rendez-vous vidéo et nous verrons cela ensemble.';
const URGENT =
  'Je suis là. La personne est-elle consciente, et respire-t-elle normalement ? Sinon, appelez le 15 tout de suite.';

export async function answerMessages({ services, actAs }: Stage): Promise<void> {
  const unread = await services.db
    .selectFrom('threads')
    .select(['id', 'doctorId', 'emergency'])
    .where('doctorUnread', '>', 0)
    .execute();
  for (const { id, doctorId, emergency } of unread) {
    const doctor = await actAs(doctorId);
    await doctor.call('POST /threads/:id/read', { params: { id } });
    await doctor.call('POST /threads/:id/messages', {
      params: { id },
      body: { body: emergency ? URGENT : ORDINARY },
    });
  }
}
