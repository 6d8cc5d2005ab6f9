import { FAMILIES, type Family } from '@furasira/contract/rules/medicines';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ArtDisc, Speaker, Text, Touchable } from '../../../components';
import { familyDrawings } from '../../../components/art/families';
import { usePictureMode } from '../../../context/preferences';
import { space } from '../../../theme';

export function FamilyGrid({ onPick }: { onPick: (family: Family) => void }): ReactNode {
  const { t } = useTranslation();
  const large = usePictureMode();
  return (
    <View style={styles.grid}>
      {FAMILIES.map((family) => {
        const label = t(`catalogue.family_${family}`);
        return (
          <View key={family} style={large ? styles.half : styles.third}>
            <Touchable label={label} onPress={() => onPick(family)} style={styles.tile}>
              <ArtDisc picture={familyDrawings[family]} size={large ? 120 : 76} />
              <Text variant={large ? 'strong' : 'label'} centered>
                {label}
              </Text>
            </Touchable>
            {large && (
              <View style={styles.speaker}>
                <Speaker text={label} about={label} />
              </View>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.lg },
  third: { width: '33.33%' },
  half: { width: '50%' },
  tile: { alignItems: 'center', gap: 6, paddingHorizontal: 2 },
  speaker: { position: 'absolute', top: 0, right: 0 },
});
