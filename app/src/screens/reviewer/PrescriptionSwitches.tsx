import type { ProductGroup } from '@furasira/contract/routes/catalogue';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowsCard, SectionLabel, Text, Toggle } from '../../components';
import { FormPicture } from '../../components/medicines/FormPicture';
import { joinFacts } from '../../i18n/format';
import { useSetPrescriptionOnly } from '../../services/catalogue';

export function PrescriptionSwitches({ groups }: { groups: ProductGroup[] }): ReactNode {
  const { t } = useTranslation();
  const { mutate } = useSetPrescriptionOnly();
  return (
    <>
      <SectionLabel text={t('catalogue.prescriptionOnly')} />
      <Text variant="small">{t('catalogue.switchesText')}</Text>
      <RowsCard>
        {groups.map(({ id, form, strength, names, prescriptionOnly }) => (
          <Toggle
            key={id}
            leading={<FormPicture form={form} size={40} />}
            title={joinFacts(t(`catalogue.form_${form}`), strength)}
            subtitle={names.join(', ')}
            value={prescriptionOnly}
            onChange={(value) => mutate({ params: { id }, body: { prescriptionOnly: value } })}
          />
        ))}
      </RowsCard>
    </>
  );
}
