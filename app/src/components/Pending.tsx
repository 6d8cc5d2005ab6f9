import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { errorMessage } from '../services/api-error';
import { probe, useOnline } from '../services/online';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { Skeleton } from './Skeleton';

export type PendingQuery = Pick<UseQueryResult, 'error'> & { refetch: () => Promise<unknown> };

/** What stands in for a query that has no data: a skeleton, or why it failed and a way to retry. */
export function Pending({ query }: { query: PendingQuery }): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  if (online && !query.error) return <Skeleton />;
  return (
    <EmptyState
      art="offline"
      title={t('common.loadFailed')}
      text={online ? errorMessage(query.error) : t('errors.offline')}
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
    <Screen title={title}>
      <Pending query={query} />
    </Screen>
  );
}
