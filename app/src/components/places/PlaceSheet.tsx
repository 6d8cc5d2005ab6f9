import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { locatePlace, usePlaceQuestion, type Place } from '../../context/place';
import { useDebounced } from '../../hooks/useDebounced';
import { errorMessage } from '../../services/api-error';
import { useDistrictSearch } from '../../services/places';
import type { LocateFailure } from '../../utils/locate';
import { Button, Column, ListRow, Notice, SearchBar, Sheet, Skeleton } from '../index';

interface Choosing {
  onChoose: (place: Place) => void;
}

function Districts({ typed, onChoose }: Choosing & { typed: string }): ReactNode {
  const { t } = useTranslation();
  const { data, error, isPaused } = useDistrictSearch(useDebounced(typed.trim()));
  if (error) return <Notice tone="bad" text={errorMessage(error)} />;
  if (isPaused && (typed || !data)) return <Notice icon="cloud-offline" text={t('errors.offline')} />;
  if (!data) return <Skeleton cards={2} />;
  if (data.items.length === 0) return <Notice tone="neutral" text={t('places.noDistrict')} />;
  return (
    <Column gap="sm">
      {data.items.map(({ area, ...place }) => (
        <ListRow
          key={place.name}
          icon="location"
          title={place.name}
          subtitle={area}
          onPress={() => onChoose(place)}
        />
      ))}
    </Column>
  );
}

function PlaceChoices({ why, onChoose }: Choosing & { why: LocateFailure | undefined }): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [failure, setFailure] = useState(why);
  const gps = useMutation({ mutationFn: locatePlace });

  function tryGps(): void {
    gps.mutate(undefined, {
      onSuccess: (found) => (typeof found === 'string' ? setFailure(found) : onChoose(found)),
    });
  }

  return (
    <>
      {failure && !typed && <Notice tone="brand" text={t(`places.${failure}`)} />}
      <SearchBar label={t('places.search')} value={typed} onChange={setTyped} />
      {!typed && (
        <Button look="soft" icon="locate" label={t('places.useGps')} busy={gps.isPending} onPress={tryGps} />
      )}
      <Districts typed={typed} onChoose={onChoose} />
    </>
  );
}

const answer = (place?: Place): void => usePlaceQuestion.getState()?.answer(place);

export function PlaceSheet(): ReactNode {
  const { t } = useTranslation();
  const question = usePlaceQuestion();
  // A question left open at sign-out must not greet the next account.
  useEffect(() => () => answer(), []);
  return (
    <Sheet
      open={question !== undefined}
      onClose={() => answer()}
      title={t('places.whichDistrict')}
      spoken={t('places.spokenDistrict')}
    >
      <PlaceChoices why={question?.why} onChoose={answer} />
    </Sheet>
  );
}
