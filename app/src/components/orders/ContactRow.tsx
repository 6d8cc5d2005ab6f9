import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { callPhone } from '../../utils/links';
import { IconButton } from '../IconButton';
import { ListRow, type RowContent } from '../ListRow';

/** A party to an order, with a button to call them when their number is known. */
export function ContactRow({
  phone,
  ...content
}: RowContent & { phone: string | null | undefined }): ReactNode {
  const { t } = useTranslation();
  const label = t('orders.callName', { name: content.title });
  return (
    <ListRow
      {...content}
      trailing={
        phone ? <IconButton look="tint" icon="call" label={label} onPress={() => callPhone(phone)} /> : null
      }
    />
  );
}
