import { Image, type ImageStyle } from 'expo-image';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp } from 'react-native';
import { photoSource } from '../../services/media';
import { colors, radii } from '../../theme';

const PAGE_RATIO = 0.8;

export function thumbnailStyle(width: number): ImageStyle {
  return { width, height: width / PAGE_RATIO, borderRadius: radii.small, backgroundColor: colors.border };
}

interface Props {
  fileRef: string;
  /** A thumbnail's width, or the whole photo filling its parent. */
  size: number | 'full';
  style?: StyleProp<ImageStyle>;
  onError?: () => void;
}

/** An uploaded photo. It is health data, so it is never cached on disk. */
export function Photo({ fileRef, size, style, onError }: Props): ReactNode {
  const { t } = useTranslation();
  const full = size === 'full';
  const source = useMemo(() => photoSource(fileRef, full ? 'full' : 'thumbnail'), [fileRef, full]);
  return (
    <Image
      source={source}
      cachePolicy="memory"
      contentFit={full ? 'contain' : 'cover'}
      accessibilityLabel={t('prescriptions.photo')}
      onError={onError}
      style={[full ? styles.full : thumbnailStyle(size), style]}
    />
  );
}

const styles = StyleSheet.create({
  full: { flex: 1 },
});
