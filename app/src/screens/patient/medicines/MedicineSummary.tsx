import type { ResponseOf } from '@furasira/contract/api';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Chip,
  Column,
  Hero,
  Icon,
  IconTile,
  Row,
  SectionLabel,
  Sheet,
  Strip,
  Text,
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
import { ReviewedPill, SalePill } from '../../../components/medicines/MedicinePills';
import { SheetText } from '../../../components/medicines/SheetText';
import { usePictureMode } from '../../../context/preferences';
import { useNavigator } from '../../../hooks/navigation';
import { joinFacts } from '../../../i18n/format';
import { colors } from '../../../theme';

export function MedicineSummary({ medicine }: { medicine: ResponseOf<'GET /medicines/:id'> }): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const pictureMode = usePictureMode();
  const [reading, setReading] = useState(false);
  const { sheet, equivalents } = medicine;
  const isShared = (name: string): boolean =>
    [medicine, ...equivalents].filter((other) => other.name === name).length > 1;

  return (
    <>
      <Hero
        leading={fitsBesidePicture(medicine.name) && <FormPicture form={medicine.form} size={64} />}
        overline={t(`catalogue.family_${medicine.family}`)}
        title={shownTitle(medicine)}
        subtitle={describePack(medicine)}
      >
        <Row wrap gap="sm">
          <SalePill prescriptionOnly={medicine.prescriptionOnly} />
          <Text variant="label" color={colors.onDark}>
            {substanceOfBrand(medicine)}
          </Text>
        </Row>
      </Hero>

      {sheet && (
        <>
          <WithSpeaker label={t('catalogue.readSheet')}>
            <Card label={t('catalogue.readSheet')} onPress={() => setReading(true)}>
              <Row>
                {!pictureMode && <IconTile name="book" />}
                <Column grow gap="xs" align="flex-start">
                  <Text variant="strong">{t('catalogue.readSheet')}</Text>
                  <ReviewedPill />
                </Column>
                <Icon name="chevron-forward" size={18} color={colors.faint} />
              </Row>
            </Card>
          </WithSpeaker>
          <Sheet
            open={reading}
            onClose={() => setReading(false)}
            title={medicine.name}
            spoken={spokenSheet(sheet)}
          >
            <SheetText sheet={sheet} />
          </Sheet>
        </>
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
