import type { ResponseOf } from '@furasira/contract/api';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Chip,
  Column,
  Hero,
  Icon,
  SectionLabel,
  Sheet,
  Strip,
  Text,
  Touchable,
  WithSpeaker,
} from '../../../components';
import {
  describePack,
  fitsBesidePicture,
  shownTitle,
  spokenSheet,
  substanceOfBrand,
} from '../../../components/medicines/describe-medicine';
import { FormPicture } from '../../../components/medicines/FormPicture';
import { PrescriptionOnlyPill } from '../../../components/medicines/MedicinePills';
import { SheetText } from '../../../components/medicines/SheetText';
import { useNavigator } from '../../../hooks/navigation';
import { joinFacts } from '../../../i18n/format';
import { colors, radii, space } from '../../../theme';

export function MedicineSummary({ medicine }: { medicine: ResponseOf<'GET /medicines/:id'> }): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const [reading, setReading] = useState(false);
  const { sheet, equivalents } = medicine;
  const isShared = (name: string): boolean =>
    [medicine, ...equivalents].filter((other) => other.name === name).length > 1;

  return (
    <>
      <Hero
        leading={fitsBesidePicture(medicine.name) && <FormPicture form={medicine.form} size={56} />}
        overline={t(`catalogue.family_${medicine.family}`)}
        title={shownTitle(medicine)}
        subtitle={joinFacts(substanceOfBrand(medicine), describePack(medicine))}
      >
        {medicine.prescriptionOnly && <PrescriptionOnlyPill />}
        {sheet && (
          <WithSpeaker label={t('catalogue.readSheet')} spoken={spokenSheet(medicine.name, sheet)}>
            <Touchable
              label={t('catalogue.readSheet')}
              onPress={() => setReading(true)}
              style={styles.sheetLink}
            >
              <Icon name="shield-checkmark" color={colors.softAqua} />
              <Column grow gap="none">
                <Text variant="strong" color={colors.white}>
                  {t('catalogue.readSheet')}
                </Text>
                <Text variant="small" color={colors.onDark}>
                  {t('catalogue.reviewed')}
                </Text>
              </Column>
              <Icon name="chevron-forward" size={18} color={colors.onDark} />
            </Touchable>
          </WithSpeaker>
        )}
      </Hero>
      {sheet && (
        <Sheet
          open={reading}
          onClose={() => setReading(false)}
          title={medicine.name}
          spoken={spokenSheet(medicine.name, sheet)}
        >
          <SheetText sheet={sheet} />
        </Sheet>
      )}

      {equivalents.length > 0 && (
        <>
          <SectionLabel text={t('catalogue.equivalents')} />
          <Strip>
            {equivalents.map(({ id, name, pack }) => (
              <Chip
                key={id}
                icon="swap-horizontal"
                label={joinFacts(name, isShared(name) && pack)}
                onPress={() => navigator.replace('Medicine', { medicineId: id })}
              />
            ))}
          </Strip>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sheetLink: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radii.control,
    backgroundColor: colors.glass,
  },
});
