import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, EmptyState, IconButton, Row, Screen, Segmented } from '../../../components';
import { Photo } from '../../../components/photos/Photo';
import type { ScreenProps } from '../../../hooks/navigation';
import { useAccount } from '../../../services/account';
import { colors, radii, space } from '../../../theme';
import { useZoom } from './useZoom';

const ZOOM_STEP = 1.6;

function ZoomablePhoto({ fileRef }: { fileRef: string }): ReactNode {
  const { t } = useTranslation();
  const { gesture, style, onLayout, zoomBy, turn } = useZoom();
  const [failed, setFailed] = useState(false);

  if (failed) {
    return (
      <EmptyState
        art="offline"
        title={t('common.loadFailed')}
        text={t('prescriptions.photoFailed')}
        action={{ label: t('common.retry'), icon: 'refresh', onPress: () => setFailed(false) }}
      />
    );
  }
  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.frame} onLayout={onLayout}>
          <Animated.View style={[styles.picture, style]}>
            <Photo fileRef={fileRef} size="full" onError={() => setFailed(true)} />
          </Animated.View>
        </View>
      </GestureDetector>
      <Row justify="center">
        <IconButton icon="remove" label={t('prescriptions.zoomOut')} onPress={() => zoomBy(1 / ZOOM_STEP)} />
        <IconButton icon="add" label={t('prescriptions.zoomIn')} onPress={() => zoomBy(ZOOM_STEP)} />
        <IconButton icon="reload" label={t('prescriptions.turn')} onPress={turn} />
      </Row>
    </>
  );
}

export function PhotoViewerScreen({ route }: ScreenProps<'PhotoViewer'>): ReactNode {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { role } = useAccount();
  const { fileRefs } = route.params;
  const [shown, setShown] = useState(fileRefs[0] ?? '');
  const pages = fileRefs.map((value, index) => ({
    value,
    label: t('prescriptions.page', { number: index + 1 }),
  }));

  return (
    <Screen
      fill
      title={t('prescriptions.photo')}
      spoken={role === 'patient' ? t('prescriptions.viewerSpoken') : undefined}
    >
      <Column grow style={[styles.page, { paddingBottom: bottom + space.md }]}>
        {pages.length > 1 && (
          <Segmented label={t('prescriptions.pages')} options={pages} value={shown} onChange={setShown} />
        )}
        <ZoomablePhoto key={shown} fileRef={shown} />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { paddingHorizontal: space.md, paddingTop: space.sm },
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.night,
  },
  picture: { position: 'absolute', pointerEvents: 'none' },
});
