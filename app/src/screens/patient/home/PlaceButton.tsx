import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable } from '../../../components';
import { choosePlace, refreshPlace, usePlace } from '../../../context/place';
import { colors, radii, sizes, space } from '../../../theme';

const WIDTH_FOR_NAME = 145;

/** Takes the room that the greeting leaves, and shows its pin alone when that is too little for a name. */
export function PlaceButton(): ReactNode {
  const { t } = useTranslation();
  const name = usePlace()?.name;
  const [roomy, setRoomy] = useState(true);
  useEffect(() => void refreshPlace(), []);

  return (
    <View
      style={styles.room}
      onLayout={({ nativeEvent }) => setRoomy(nativeEvent.layout.width >= WIDTH_FOR_NAME)}
    >
      <Touchable
        label={name ? t('home.changePlace', { name }) : t('home.place')}
        onPress={() => void choosePlace()}
        style={styles.chip}
      >
        <Icon name="location" size={roomy ? 16 : 22} color={colors.softAqua} />
        {roomy && (
          <Text
            variant="label"
            color={colors.white}
            numberOfLines={2}
            maxFontSizeMultiplier={1.1}
            style={styles.name}
          >
            {name ?? t('home.place')}
          </Text>
        )}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, minWidth: sizes.touch, alignItems: 'flex-end' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    borderRadius: radii.round,
    backgroundColor: colors.glass,
  },
  name: { flexShrink: 1 },
});
