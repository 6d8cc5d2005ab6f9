import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Headline, IconButton } from '../../components';
import { joinFacts } from '../../i18n/format';
import { callPhone } from '../../utils/links';

interface Props {
  name: string;
  age?: number;
  /** When or where they are served. */
  fact?: string | false | null;
  phone?: string | null;
}

/** Whom a staff screen is about, for its header. */
export function PatientHeadline({ name, age, fact, phone }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Headline
      leading={<Avatar name={name} />}
      title={name}
      subtitle={joinFacts(age !== undefined && t('common.years', { count: age }), fact)}
      trailing={
        phone ? (
          <IconButton
            look="glass"
            icon="call"
            label={t('orders.callName', { name })}
            onPress={() => callPhone(phone)}
          />
        ) : null
      }
    />
  );
}
