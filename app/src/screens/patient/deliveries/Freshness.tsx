import { POSITION_STALE_MS } from '@furasira/contract/rules/deliveries';
import { shift } from '@furasira/contract/rules/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, Row, Text } from '../../../components';
import { useNow } from '../../../hooks/useNow';
import { formatTime } from '../../../i18n/format';
import { colors, radii, shadows, space, tones } from '../../../theme';

/** Whether the courier's marker is where they are now. */
export function Freshness({ seenAt }: { seenAt: string | undefined }): ReactNode {
  const { t } = useTranslation();
  const now = useNow(5000);
  const live = seenAt !== undefined && shift(seenAt, POSITION_STALE_MS) > now;
  const whyNotLive = seenAt
    ? t('deliveries.lastSeen', { time: formatTime(seenAt) })
    : t('deliveries.noPosition');
  const ink = tones[live ? 'good' : 'waiting'].text;
  return (
    <Row role="status" style={styles.pill}>
      <Icon name={live ? 'ellipse' : 'time'} size={live ? 9 : 15} color={ink} />
      <Text variant="caption" color={ink} style={styles.label}>
        {live ? t('deliveries.live') : whyNotLive}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: 9,
    borderRadius: radii.round,
    backgroundColor: colors.white,
    boxShadow: shadows.card,
  },
  label: { flexShrink: 1 },
});
