import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CityMap, useHasMap } from '../../components/map/CityMap';
import { radii } from '../../theme';

/** Fills what is left of the screen, where the map covers every stop. */
export function StopsMap({ markers }: Pick<ComponentProps<typeof CityMap>, 'markers'>): ReactNode {
  return useHasMap(...markers) && <CityMap style={styles.map} markers={markers} />;
}

const styles = StyleSheet.create({ map: { flexGrow: 1, minHeight: 220, borderRadius: radii.card } });
