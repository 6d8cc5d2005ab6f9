import type { SavedAddress } from '@furasira/contract/routes/places';
import type { Point } from '@furasira/contract/rules/geo';
import { MINUTE } from '@furasira/contract/rules/time';
import { create, createStore } from 'zustand';
import { i18n } from '../i18n';
import { fetchDistrictName } from '../services/places';
import { serverNow } from '../services/server-clock';
import { locate, mayLocate, type LocateFailure } from '../utils/locate';
import { storedValue, useStored } from './stored-values';

export interface Place extends Point {
  name: string;
  /** When GPS gave it. A district that was chosen has none, and holds until another is. */
  locatedAt?: number;
}

const FIX_FRESH_MS = 10 * MINUTE;

const remembered = storedValue<Place | undefined>('place', undefined);

interface PlaceQuestion {
  why: LocateFailure | undefined;
  answer: (place: Place | undefined) => void;
}

/** What the district sheet is open for. */
export const usePlaceQuestion = create<PlaceQuestion | undefined>(() => undefined);

/** Carries an address from the screen that saved it back to the picker underneath. */
export const justSavedAddress = createStore<SavedAddress | undefined>(() => undefined);

/** Where searches and prescriptions start from. */
export const usePlace = (): Place | undefined => useStored(remembered);

export async function locatePlace(): Promise<Place | LocateFailure> {
  const found = await locate();
  if (typeof found === 'string') return found;
  const name = await fetchDistrictName(found).catch(() => i18n.t('places.myPosition'));
  return { ...found, name, locatedAt: serverNow().getTime() };
}

/** Opens the district sheet, without changing the current place. */
export function askPlace(why?: LocateFailure): Promise<Place | undefined> {
  const earlier = usePlaceQuestion.getState();
  return new Promise((resolve) => {
    function answer(place: Place | undefined): void {
      usePlaceQuestion.setState(undefined, true);
      earlier?.answer(place);
      resolve(place);
    }
    usePlaceQuestion.setState({ why, answer }, true);
  });
}

async function remember(place: Place | undefined): Promise<Place | undefined> {
  if (place) await remembered.set(place);
  return place;
}

export const choosePlace = (): Promise<Place | undefined> => askPlace().then(remember);

function needsFix(): boolean {
  const known = remembered.get();
  return !known || (known.locatedAt !== undefined && serverNow().getTime() - known.locatedAt > FIX_FRESH_MS);
}

/** Follows the phone where location is already allowed. It asks nothing, and leaves a chosen district alone. */
export async function refreshPlace(): Promise<void> {
  if (!needsFix() || !(await mayLocate())) return;
  const found = await locatePlace();
  if (typeof found !== 'string' && needsFix()) await remember(found);
}

async function findPlace(): Promise<Place | undefined> {
  const known = remembered.get();
  if (!needsFix()) return known;
  const found = await locatePlace();
  return remember(typeof found === 'string' ? (known ?? (await askPlace(found))) : found);
}

let finding: Promise<Place | undefined> | undefined;

/** The current place: remembered, else by GPS, else asked for. Undefined when the sheet is closed unanswered. */
export function ensurePlace(): Promise<Place | undefined> {
  return (finding ??= findPlace().finally(() => (finding = undefined)));
}
