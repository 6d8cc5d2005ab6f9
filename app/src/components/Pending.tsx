import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../hooks/useSpeak';
import { errorMessage } from '../services/api-error';
import { probe, useOnline } from '../services/online';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { Skeleton } from './Skeleton';

export type PendingQuery = Pick<UseQueryResult, 'error'> & { refetch: () => Promise<unknown> };

function useFailure({ error }: PendingQuery): string | undefined {
  const { t } = useTranslation();
  if (!useOnline()) return t('errors.offline');
  return error ? errorMessage(error) : undefined;
}

/** What stands in for a query that has no data: a skeleton, or why it failed and a way to retry. */
export function Pending({ query }: { query: PendingQuery }): ReactNode {
  const { t } = useTranslation();
  const failure = useFailure(query);
  useAnnouncement(failure);
  if (!failure) return <Skeleton />;
  return (
    <EmptyState
      art="offline"
      title={t('common.loadFailed')}
      text={failure}
      action={{
        label: t('common.retry'),
        icon: 'refresh',
        onPress: () => void probe().then(() => query.refetch()),
      }}
    />
  );
}

export function PendingScreen({ title, query }: { title: string; query: PendingQuery }): ReactNode {
  return (
    <Screen title={title} spoken={useFailure(query)}>
      <Pending query={query} />
    </Screen>
  );
}
