import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { interpret } from '../i18n/speech/interpret';
import { showToast } from '../utils/toast';
import { errorMessage } from './api-error';
import { request } from './http';

export type Destination =
  | { name: 'MedicineSearch'; params: { query: string } }
  | { name: 'Doctors'; params: { query: string; askWhen: boolean } }
  | { name: 'Doctor'; params: { doctorId: string; askWhen: boolean } };

const MOST_WORDS_TRIED = 4;

async function amongMedicines(query: string): Promise<Destination | undefined> {
  const [best] = (await request('GET /medicines', { query: { q: query, limit: 1 } })).items;
  return best && !best.approximate ? { name: 'MedicineSearch', params: { query } } : undefined;
}

async function amongDoctors(query: string, askWhen: boolean): Promise<Destination | undefined> {
  const [best, rival] = (await request('GET /doctors', { query: { q: query, limit: 2 } })).items;
  if (best?.byName && !rival) return { name: 'Doctor', params: { doctorId: best.id, askWhen } };
  return best && { name: 'Doctors', params: { query, askWhen } };
}

async function findDestination(sentence: string): Promise<Destination> {
  const { asksWhen, aboutDoctors, words } = interpret(sentence);
  const phrase = words.join(' ').slice(0, 100);
  const longestFirst = words.filter(({ length }) => length > 3).sort((a, b) => b.length - a.length);

  for (const query of new Set([phrase, ...longestFirst.slice(0, MOST_WORDS_TRIED)].filter(Boolean))) {
    const [medicine, doctor] = await Promise.all([amongMedicines(query), amongDoctors(query, asksWhen)]);
    const found = aboutDoctors ? (doctor ?? medicine) : (medicine ?? doctor);
    if (found) return found;
  }
  return aboutDoctors
    ? { name: 'Doctors', params: { query: asksWhen ? '' : phrase, askWhen: asksWhen } }
    : { name: 'MedicineSearch', params: { query: phrase } };
}

/** Where a typed or spoken sentence leads. */
export function useSearch(): UseMutationResult<Destination, Error, string> {
  return useMutation({
    mutationFn: findDestination,
    onError: (error) => showToast(errorMessage(error), 'bad'),
  });
}
