import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useNow } from '../hooks/useNow';
import { formatDayAndTime } from '../i18n/format';
import { useClockOffset } from '../services/server-clock';
import { space } from '../theme';
import { Row } from './Layout';
import { Pill } from './Pill';

/** `savedAt` is a query's `dataUpdatedAt`, which is by the phone's clock. */
export function OfflineRibbon({ savedAt }: { savedAt?: number | undefined }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const offset = useClockOffset();
  const label = savedAt
    ? t('common.offlineSince', { when: formatDayAndTime(new Date(savedAt + offset), now) })
    : t('common.offline');
  return (
    <Row role="status" justify="center" style={styles.ribbon}>
      <Pill tone="waiting" icon="cloud-offline" label={label} />
    </Row>
  );
}

const styles = StyleSheet.create({ ribbon: { paddingHorizontal: space.gutter, paddingVertical: space.xs } });
