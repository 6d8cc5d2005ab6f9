import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, ConfirmSheet, Hero, ListRow, RowsCard, Screen, Toggle } from '../../../components';
import { LanguagePicker } from '../../../components/LanguagePicker';
import { signOut } from '../../../context/session';
import { formatPhone } from '../../../i18n/format';
import { useAccount, useUpdateAccount } from '../../../services/account';

export function AccountScreen(): ReactNode {
  const { t } = useTranslation();
  const { name, phone, email, pictureMode } = useAccount();
  const update = useUpdateAccount();
  const [leaving, setLeaving] = useState(false);

  return (
    <Screen title={t('tabs.account')}>
      <Hero
        leading={<Avatar name={name ?? ''} size={64} />}
        title={name ?? ''}
        subtitle={formatPhone(phone ?? email ?? '')}
      />
      <LanguagePicker onChange={(language) => update.mutate({ body: { language } })} />
      <RowsCard>
        <Toggle
          icon="volume-high"
          title={t('common.pictureMode')}
          detail={t('common.pictureModeHint')}
          value={pictureMode}
          onChange={(on) => update.mutate({ body: { pictureMode: on } })}
        />
        <ListRow icon="log-out" tone="bad" title={t('auth.signOut')} onPress={() => setLeaving(true)} />
      </RowsCard>
      <ConfirmSheet
        open={leaving}
        onClose={() => setLeaving(false)}
        title={t('auth.signOut')}
        text={t('auth.noPassword')}
        confirm={{ label: t('auth.signOut'), onPress: () => void signOut() }}
      />
    </Screen>
  );
}
