import type { LineToQuote, QuoteLine } from '@furasira/contract/routes/prescriptions';
import { isOpenAt } from '@furasira/server/features/pharmacies/nearby';
import { isOpenRequest } from '@furasira/server/features/prescriptions/request-status';
import { BALANZAN_PHARMACY_ID, KARITES_PHARMACY_ID } from '../logins';
import type { Stage } from './stage';

const USUAL_PRICE_XOF = 1500;

// Demo staff cannot read, so on a photo alone they always see these.
const SEEN_ON_ANY_PHOTO = [
  { name: 'Paracétamol', dose: '500 mg', qty: 2 },
  { name: 'Amoxicilline', dose: '500 mg', qty: 1 },
  { name: 'Oméprazole', dose: '20 mg', qty: 1 },
];

function supply({ answer }: LineToQuote): QuoteLine {
  return { ...answer, availability: 'available', priceXof: answer.priceXof || USUAL_PRICE_XOF };
}

function withOneEquivalent(lines: LineToQuote[]): QuoteLine[] {
  const replaced = lines.find(({ equivalents }) => equivalents.length > 0);
  return lines.map((line) =>
    line === replaced
      ? { ...line.answer, ...line.equivalents[0], availability: 'equivalent', insteadOf: line.prescribed }
      : supply(line),
  );
}

function withOneMissing(lines: LineToQuote[]): QuoteLine[] {
  return lines.map((line, index) =>
    index === 1 ? { ...line.answer, availability: 'missing' } : supply(line),
  );
}

/** How the first, second and third pharmacy to answer a request do so. */
const MANNERS = [(lines: LineToQuote[]) => lines.map(supply), withOneEquivalent, withOneMissing];

/** Each round, the nearest open pharmacy that has not answered quotes. The test logins' pharmacies are left to people. */
export async function quoteRequests({ services: { db, clock }, actAs }: Stage): Promise<void> {
  const played = [KARITES_PHARMACY_ID, BALANZAN_PHARMACY_ID];
  const turns = await db
    .selectFrom('prescriptionRequests')
    .innerJoin('requestRecipients as asked', 'asked.requestId', 'prescriptionRequests.id')
    .innerJoin('pharmacies', 'pharmacies.id', 'asked.pharmacyId')
    .innerJoin('users', 'users.pharmacyId', 'pharmacies.id')
    .leftJoin('quotes as own', (join) =>
      join.onRef('own.requestId', '=', 'asked.requestId').onRef('own.pharmacyId', '=', 'asked.pharmacyId'),
    )
    .distinctOn('asked.requestId')
    .select((eb) => [
      'asked.requestId as id',
      'users.id as staffId',
      eb
        .selectFrom('quotes')
        .select(eb.fn.countAll<number>().as('count'))
        .whereRef('quotes.requestId', '=', 'asked.requestId')
        .where('quotes.pharmacyId', 'not in', played)
        .as('answers'),
    ])
    .where(isOpenRequest(clock.now()))
    .where(isOpenAt(clock.now()))
    .where('pharmacies.id', 'not in', played)
    .where('declined', '=', false)
    .where('own.id', 'is', null)
    .orderBy('asked.requestId')
    .orderBy('distanceKm')
    .execute();

  for (const { id, staffId, answers } of turns) {
    const manner = MANNERS[answers ?? 0];
    if (!manner) continue;
    const staff = await actAs(staffId);
    const { worksheet } = await staff.call('GET /quote-requests/:id', { params: { id } });
    const lines =
      worksheet.length > 0
        ? worksheet
        : await Promise.all(
            SEEN_ON_ANY_PHOTO.map((body) => staff.call('POST /quote-requests/look-up', { body })),
          );
    const { error } = await staff.attempt('PUT /quote-requests/:id/quote', {
      params: { id },
      body: { lines: manner(lines) },
    });
    if (error) await staff.attempt('POST /quote-requests/:id/decline', { params: { id } });
  }
}
