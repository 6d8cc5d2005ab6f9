import type { PharmacyOnDuty } from '@furasira/contract/routes/pharmacies';
import { useEffect } from 'react';
import { usePlace, type Place } from '../../../context/place';
import { storedValue, useStored } from '../../../context/stored-values';
import { useOnline } from '../../../services/online';
import { useOnDuty } from '../../../services/pharmacies';

interface DutyList {
  place: Place;
  pharmacies: PharmacyOnDuty[];
  savedAt: number;
}

// Kept apart from the query cache, whose key changes with each GPS fix, even with no network.
const lastList = storedValue<DutyList | undefined>('onDuty', undefined);

/** The list for the current place or, when the server cannot give it, the last one seen. */
export function useDutyList(): { query: ReturnType<typeof useOnDuty>; list: DutyList | undefined } {
  const place = usePlace();
  const query = useOnDuty(place);
  const { data: pharmacies, dataUpdatedAt: savedAt } = query;
  const last = useStored(lastList);
  const unreachable = !useOnline() || query.isError;

  useEffect(() => {
    if (place && pharmacies) void lastList.set({ place, pharmacies, savedAt });
  }, [place, pharmacies, savedAt]);

  if (place && pharmacies) return { query, list: { place, pharmacies, savedAt } };
  return { query, list: unreachable ? last : undefined };
}
