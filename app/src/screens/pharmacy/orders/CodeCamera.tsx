import { useIsFocused } from '@react-navigation/native';
import { CameraView } from 'expo-camera';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState, Text } from '../../../components';
import { scannedCode } from '../../../components/art/orders';
import { useCameraAccess } from '../../../hooks/useCameraAccess';
import { colors, radii } from '../../../theme';

/** Reports the QR code in sight, once for each frame that shows it. */
export function CodeCamera({ onCode }: { onCode: (code: string) => void }): ReactNode {
  const { t } = useTranslation();
  const camera = useCameraAccess({ askAtOnce: true });
  const [broken, setBroken] = useState(false);
  const focused = useIsFocused();

  if (broken || camera.denied) {
    const allow = {
      look: 'soft',
      icon: 'camera',
      label: t('prescriptions.allowCamera'),
      onPress: camera.allow,
    } as const;
    return (
      <EmptyState
        art={scannedCode}
        title={t('orders.noCamera')}
        text={t('orders.noCameraText')}
        action={camera.denied ? allow : undefined}
      />
    );
  }

  return (
    <>
      <View style={styles.viewfinder} aria-hidden>
        {camera.known && focused && (
          <CameraView
            style={StyleSheet.absoluteFill}
            barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
            onBarcodeScanned={({ data }) => onCode(data)}
            onMountError={() => setBroken(true)}
          />
        )}
        <View style={styles.aim} />
      </View>
      <Text centered>{t('orders.scanHint')}</Text>
    </>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flexGrow: 1,
    minHeight: 170,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.hero,
    backgroundColor: colors.night,
  },
  aim: {
    position: 'absolute',
    height: '60%',
    maxHeight: 240,
    aspectRatio: 1,
    borderRadius: radii.card,
    borderWidth: 4,
    borderColor: colors.amber,
  },
});
