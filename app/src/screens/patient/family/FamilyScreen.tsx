import { isMinorAt } from '@furasira/contract/rules/time';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ArtDisc,
  Avatar,
  Button,
  Hero,
  ListRow,
  PendingScreen,
  RowsCard,
  Screen,
  SectionLabel,
} from '../../../components';
import { describePerson } from '../../../components/family/describe-person';
import { JoinFamilySheet } from '../../../components/family/JoinFamily';
import { LockedNotice } from '../../../components/subscriptions/LockedNotice';
import { useActivePatient, usePatients } from '../../../context/active-patient';
import { usePerk } from '../../../context/upgrade';
import { useNavigator } from '../../../hooks/navigation';
import { useNow } from '../../../hooks/useNow';
import { joinFacts } from '../../../i18n/format';
import { useFamily } from '../../../services/family';
import { ComingOfAgeNotice } from './ComingOfAgeNotice';
import { DependantSheet } from './DependantSheet';
import { EndLinkRow } from './EndLinkRow';
import { InviteSheet } from './InviteSheet';

export function FamilyScreen(): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const now = useNow();
  const family = useFamily();
  const [self] = usePatients();
  const active = useActivePatient();
  const { unlock } = usePerk('dependants');
  const [sheet, setSheet] = useState<'add' | 'invite' | 'join'>();
  const close = (): void => setSheet(undefined);
  if (!family.data) return <PendingScreen title={t('family.title')} query={family} />;

  const { relatives, holderName } = family.data;
  const adult = !isMinorAt(self.birthDate, now);
  const forMinor = holderName ? t('family.lookedAfterBy', { name: holderName }) : t('family.minorText');
  return (
    <Screen
      title={t('family.title')}
      spoken={adult ? t('family.spokenFamily') : forMinor}
      onRefresh={family.refetch}
      savedAt={family.dataUpdatedAt}
      dock={
        adult && (
          <Button icon="person-add" label={t('family.add')} onPress={() => unlock(() => setSheet('add'))} />
        )
      }
    >
      <Hero
        leading={<ArtDisc picture="family" size={56} />}
        title={t(adult ? 'family.heroTitle' : 'family.minorTitle')}
        detail={adult ? t('family.heroText') : forMinor}
      />
      {relatives.map((relative) => (
        <ComingOfAgeNotice key={relative.profileId} relative={relative} />
      ))}
      {relatives.length > 0 && (
        <>
          <SectionLabel text={t('family.relatives')} />
          <RowsCard>
            {relatives.map(({ profileId, ...relative }) => (
              <ListRow
                key={profileId}
                leading={<Avatar name={relative.name} />}
                title={relative.name}
                subtitle={describePerson(relative, now)}
                detail={joinFacts(
                  profileId === active.profileId && t('family.active'),
                  relative.hasSignIn && t('family.ownSignIn'),
                )}
                onPress={() => navigator.navigate('Relative', { profileId })}
              />
            ))}
          </RowsCard>
        </>
      )}
      {adult && <LockedNotice perk="dependants" />}

      {holderName !== null && (
        <>
          <SectionLabel text={t('family.linkedTo')} />
          <RowsCard>
            <ListRow
              leading={<Avatar name={holderName} />}
              title={holderName}
              detail={t(adult ? 'family.holderOfAdult' : 'family.holderOfMinor')}
            />
            {adult && <EndLinkRow profileId={self.profileId} name={holderName} />}
          </RowsCard>
        </>
      )}

      {(adult || holderName === null) && (
        <>
          <SectionLabel text={t('family.invitations')} />
          <RowsCard>
            {adult && (
              <ListRow
                icon="link"
                tone="violet"
                title={t('family.inviteAdult')}
                detail={t('family.inviteAdultHint')}
                onPress={() => unlock(() => setSheet('invite'))}
              />
            )}
            {holderName === null && (
              <ListRow
                icon="key"
                tone="waiting"
                title={t('family.haveCode')}
                detail={t('family.haveCodeHint')}
                onPress={() => setSheet('join')}
              />
            )}
          </RowsCard>
        </>
      )}

      <DependantSheet open={sheet === 'add'} onClose={close} />
      <InviteSheet open={sheet === 'invite'} onClose={close} />
      <JoinFamilySheet open={sheet === 'join'} onClose={close} />
    </Screen>
  );
}
