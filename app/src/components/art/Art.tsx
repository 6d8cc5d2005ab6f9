import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { pastels, radii } from '../../theme';
import type { Drawing } from './drawing';
import { serviceDrawings } from './services';
import { stateDrawings } from './states';

const drawings = { ...serviceDrawings, ...stateDrawings };

export interface ArtProps {
  picture: keyof typeof drawings | Drawing;
  size: number;
}

export function drawingOf(picture: ArtProps['picture']): Drawing {
  return typeof picture === 'string' ? drawings[picture] : picture;
}

export function Art({ picture, size }: ArtProps): ReactNode {
  return (
    <View aria-hidden>
      <SvgXml
        xml={`<svg viewBox="0 0 64 64">${drawingOf(picture).shapes}</svg>`}
        width={size}
        height={size}
      />
    </View>
  );
}

/** A picture on its pastel disc. */
export function ArtDisc({ picture, size }: ArtProps): ReactNode {
  return (
    <View
      style={[
        styles.disc,
        { width: size, height: size, backgroundColor: pastels[drawingOf(picture).ground] },
      ]}
    >
      <Art picture={picture} size={Math.round(size * 0.72)} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
});
