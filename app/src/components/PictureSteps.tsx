import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';

const ON_LIGHT = {
  done: { fill: colors.blue, ink: colors.white },
  ahead: { fill: colors.border, ink: colors.faint },
};
const ON_DARK = {
  done: { fill: colors.softAqua, ink: colors.navy },
  ahead: { fill: colors.glass, ink: colors.onDark },
};

interface Props {
  icons: readonly IconName[];
  reached: number;
  onDark?: boolean;
}

/** Progress that needs no reading: a picture for each step, lit as far as the one reached. */
export function PictureSteps({ icons, reached, onDark }: Props): ReactNode {
  const { done, ahead } = onDark ? ON_DARK : ON_LIGHT;
  return (
    <Row gap="xs" aria-hidden>
      {icons.map((icon, index) => {
        const { fill, ink } = index < reached ? done : ahead;
        return (
          <Fragment key={icon}>
            {index > 0 && <View style={[styles.link, { backgroundColor: fill }]} />}
            <View style={[styles.disc, { backgroundColor: fill }]}>
              <Icon name={icon} size={19} color={ink} />
            </View>
          </Fragment>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  link: { flex: 1, height: 4, borderRadius: radii.round },
  disc: { width: 34, height: 34, alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
});
