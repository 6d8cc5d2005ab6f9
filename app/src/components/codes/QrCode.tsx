import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { colors, radii, space } from '../../theme';

/** On its own white ground, so that it scans from a dark card too. */
export function QrCode({ value, size = 164 }: { value: string; size?: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('orders.qrCode')} style={styles.ground}>
      <QRCode value={value} size={size} color={colors.night} backgroundColor={colors.white} />
    </View>
  );
}

const styles = StyleSheet.create({
  ground: {
    alignSelf: 'center',
    padding: space.lg,
    borderRadius: radii.control,
    backgroundColor: colors.white,
  },
});
