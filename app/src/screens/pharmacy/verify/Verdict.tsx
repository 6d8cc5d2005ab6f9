import type { Verification } from '@furasira/contract/routes/consultations';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { Column, Icon, Text } from '../../../components';
import { PRESCRIPTION_LOOKS } from '../../../components/consultations/PrescriptionBody';
import { useNow } from '../../../hooks/useNow';
import { formatDayAndTime } from '../../../i18n/format';
import { colors, radii, space, tones } from '../../../theme';

export function Verdict({ status, statusAt, usedHere }: Verification): ReactNode {
  const { t } = useTranslation();
  const when = formatDayAndTime(statusAt, useNow());
  const { tone, icon } = PRESCRIPTION_LOOKS[status];
  const { text: ink, fill } = tones[tone];
  const advice = {
    valid: t('consultations.verifiedValid'),
    used: t(usedHere ? 'consultations.verifiedUsedHere' : 'consultations.verifiedUsedElsewhere', { when }),
    revoked: t('consultations.verifiedRevoked', { when }),
  }[status];

  return (
    <Column role="alert" align="center" gap="sm" style={[styles.verdict, { backgroundColor: fill }]}>
      <Animated.View entering={ZoomIn.duration(250)} style={[styles.seal, { backgroundColor: ink }]}>
        <Icon name={icon} size={40} color={colors.white} />
      </Animated.View>
      <Text variant="display" color={ink} centered>
        {t(`consultations.prescription_${status}`)}
      </Text>
      <Text variant="strong" color={ink} centered>
        {advice}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  verdict: { padding: space.gutter, borderRadius: radii.hero },
  seal: { width: 72, height: 72, alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
});
