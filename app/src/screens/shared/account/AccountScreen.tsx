import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Headline,
  Hero,
  IconButton,
  ListRow,
  RowsCard,
  Screen,
  SectionLabel,
  Toggle,
} from '../../../components';
import { LanguagePicker } from '../../../components/LanguagePicker';
import { usePictureMode, usePreferences } from '../../../context/preferences';
import { useNavigator } from '../../../hooks/navigation';
import { formatPhone } from '../../../i18n/format';
import { identifierOf, useAccount, useUpdateAccount } from '../../../services/account';
import { LeavingRows } from './LeavingRows';
import { NameSheet } from './NameSheet';
import { PatientLinks } from './PatientLinks';

export function AccountScreen(): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const account = useAccount();
  const update = useUpdateAccount();
  const [renaming, setRenaming] = useState(false);
  const { role } = account;
  const isPatient = role === 'patient';
  const roleName = isPatient ? undefined : t(`account.role_${role}`);
  const name = account.name ?? roleName ?? '';

  function showPictures(pictureMode: boolean): void {
    usePreferences.setState({ pictureMode });
    update.mutate({ body: { pictureMode } });
  }

  const identity = {
    leading: <Avatar name={name} size={56} />,
    overline: roleName,
    title: name,
    subtitle: formatPhone(identifierOf(account)),
    trailing: (
      <IconButton
        look="glass"
        icon="create-outline"
        label={t('account.editName')}
        onPress={() => setRenaming(true)}
      />
    ),
  };

  return (
    <Screen
      title={t('tabs.account')}
      spoken={t('account.spoken')}
      pinned={!isPatient && <Headline {...identity} />}
    >
      {isPatient && <Hero {...identity} />}
      <RowsCard>
        <LanguagePicker onChange={(language) => update.mutate({ body: { language } })} />
        <Toggle
          icon="images"
          title={t('common.pictureMode')}
          detail={t('common.pictureModeHint')}
          value={usePictureMode()}
          onChange={showPictures}
        />
      </RowsCard>
      {isPatient && <PatientLinks />}
      <SectionLabel text={t('account.about')} />
      <RowsCard>
        <ListRow
          icon="shield-checkmark"
          tone="good"
          title={t('account.privacy')}
          onPress={() => navigator.navigate('Privacy')}
        />
        <ListRow
          icon="heart"
          tone="violet"
          title={t('account.credits')}
          onPress={() => navigator.navigate('Credits')}
        />
      </RowsCard>
      <LeavingRows />
      <NameSheet open={renaming} onClose={() => setRenaming(false)} />
    </Screen>
  );
}
