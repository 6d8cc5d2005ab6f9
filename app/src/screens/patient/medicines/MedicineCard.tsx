import type { Medicine } from '@furasira/contract/routes/catalogue';
import type { ReactNode } from 'react';
import { Card, Column, Detail, Icon, Row, Text, WithSpeaker } from '../../../components';
import {
  describePack,
  fitsBesidePicture,
  shownTitle,
  substanceOfBrand,
} from '../../../components/medicines/describe-medicine';
import { FormPicture } from '../../../components/medicines/FormPicture';
import { PrescriptionOnlyPill } from '../../../components/medicines/MedicinePills';
import { usePictureMode } from '../../../context/preferences';
import { colors } from '../../../theme';

export function MedicineCard({ medicine, onPress }: { medicine: Medicine; onPress: () => void }): ReactNode {
  const large = usePictureMode();
  const Layout = large && !fitsBesidePicture(medicine.name) ? Column : Row;
  const substance = substanceOfBrand(medicine);
  const label = `${shownTitle(medicine)}, ${describePack(medicine)}`;
  const pill = medicine.prescriptionOnly && <PrescriptionOnlyPill />;
  return (
    <WithSpeaker label={label}>
      <Card label={label} onPress={onPress}>
        <Layout>
          <FormPicture form={medicine.form} size={56} />
          <Column grow gap="xs">
            <Text variant="strong">{shownTitle(medicine)}</Text>
            {substance ? (
              <Detail variant="label" color={colors.blue}>
                {substance}
              </Detail>
            ) : null}
            <Text variant="small">{describePack(medicine)}</Text>
            {!large && pill}
          </Column>
          {!large && <Icon name="chevron-forward" size={18} color={colors.faint} />}
        </Layout>
        {large && pill}
      </Card>
    </WithSpeaker>
  );
}
