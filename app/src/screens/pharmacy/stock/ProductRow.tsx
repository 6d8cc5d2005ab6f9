import type { Product } from '@furasira/contract/routes/pharmacies';
import { medicineTitle } from '@furasira/contract/rules/medicines';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components';
import { FormPicture } from '../../../components/medicines/FormPicture';
import { joinFacts } from '../../../i18n/format';

interface Props {
  product: Product;
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ProductRow({ product, ...row }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<FormPicture form={product.form} size={44} />}
      title={medicineTitle(product)}
      subtitle={joinFacts(t(`catalogue.form_${product.form}`), product.pack)}
      {...row}
    />
  );
}
