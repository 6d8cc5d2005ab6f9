import type { Relative } from '@furasira/contract/routes/family';
import { comingOfAge } from '@furasira/contract/rules/family';
import { isMinorAt } from '@furasira/contract/rules/time';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Button, Hero, ListRow, PendingScreen, RowsCard, Screen } from '../../../components';
import { describePerson } from '../../../components/family/describe-person';
import { ConfirmRow } from '../../../components/forms/ConfirmRow';
import { choosePatient } from '../../../context/active-patient';
import type { ScreenProps } from '../../../hooks/navigation';
import { useNow } from '../../../hooks/useNow';
import { formatDate } from '../../../i18n/format';
import { useDeleteDependant, useFamily } from '../../../services/family';
import { showToast } from '../../../utils/toast';
import { ComingOfAgeNotice } from './ComingOfAgeNotice';
import { DependantSheet } from './DependantSheet';
import { EndLinkRow } from './EndLinkRow';
import { InviteSheet } from './InviteSheet';

function DependantRows({ dependant }: { dependant: Relative }): ReactNode {
  const { t } = useTranslation();
  const remove = useDeleteDependant();
  const [sheet, setSheet] = useState<'edit' | 'invite'>();
  const close = (): void => setSheet(undefined);
  return (
    <>
      <RowsCard>
        <ListRow
          icon="key"
          tone="waiting"
          title={t('family.giveSignIn')}
          detail={t('family.giveSignInHint')}
          onPress={() => setSheet('invite')}
        />
        <ListRow icon="create" title={t('common.edit')} onPress={() => setSheet('edit')} />
        <ConfirmRow
          icon="person-remove"
          label={t('family.remove')}
          question={t('family.removeTitle', { name: dependant.name })}
          consequence={t('family.removeText')}
          busy={remove.isPending}
          onConfirm={() => remove.mutate({ params: { id: dependant.profileId } })}
        />
      </RowsCard>
      <DependantSheet open={sheet === 'edit'} onClose={close} dependant={dependant} />
      <InviteSheet open={sheet === 'invite'} onClose={close} dependant={dependant} />
    </>
  );
}

export function RelativeScreen({ route, navigation }: ScreenProps<'Relative'>): ReactNode {
  const { profileId } = route.params;
  const { t } = useTranslation();
  const now = useNow();
  const family = useFamily();
  const relative = family.data?.relatives.find((person) => person.profileId === profileId);
  const hasLeft = family.data !== undefined && !relative;

  useEffect(() => {
    if (hasLeft) navigation.goBack();
  }, [hasLeft, navigation]);
  if (!relative) return <PendingScreen title={t('family.title')} query={family} />;

  const { name, birthDate } = relative;
  function actFor(screen: 'Home' | 'Record'): void {
    void choosePatient(profileId);
    showToast(t('family.nowActive', { name }));
    navigation.popTo('Tabs', { screen });
  }

  return (
    <Screen
      title={t('family.title')}
      spoken={t('family.spokenRelative', { name })}
      dock={<Button icon="medkit" label={t('family.actFor')} onPress={() => actFor('Home')} />}
    >
      <Hero
        leading={<Avatar name={name} size={64} />}
        overline={describePerson(relative, now)}
        title={name}
        subtitle={t('family.bornOn', { date: formatDate(birthDate) })}
      />
      <ComingOfAgeNotice relative={relative} />
      <RowsCard>
        {isMinorAt(birthDate, now) ? (
          <ListRow
            icon="folder-open"
            tone="moving"
            title={t('family.openRecord')}
            detail={t('family.recordUntil', { date: formatDate(comingOfAge(birthDate)) })}
            onPress={() => actFor('Record')}
          />
        ) : (
          <ListRow
            icon="lock-closed"
            tone="neutral"
            title={t('records.closedTitle')}
            detail={t('records.closedText')}
          />
        )}
      </RowsCard>
      {relative.hasSignIn ? (
        <RowsCard>
          <ListRow
            icon="phone-portrait"
            tone="good"
            title={t('family.ownSignIn')}
            detail={t('family.giveSignInHint')}
          />
          <EndLinkRow profileId={profileId} name={name} />
        </RowsCard>
      ) : (
        <DependantRows dependant={relative} />
      )}
    </Screen>
  );
}
