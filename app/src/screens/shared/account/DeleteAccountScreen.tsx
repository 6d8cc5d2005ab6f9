import type { DeletionPlan } from '@furasira/contract/routes/me';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ConfirmSheet,
  ListRow,
  Notice,
  PendingScreen,
  RowsCard,
  Screen,
  SectionLabel,
} from '../../../components';
import { signOut } from '../../../context/session';
import { useAccount, useDeleteAccount, useDeletionPlan } from '../../../services/account';
import type { Tone } from '../../../theme';
import { showToast } from '../../../utils/toast';

function PatientConsequences({ erasedNames, keptNames, staysWithGuardian }: DeletionPlan): ReactNode {
  const { t } = useTranslation();
  const records = (names: string[], tone: Tone, detail: string): ReactNode =>
    names.map((name, index) => (
      <ListRow
        key={index}
        icon="folder"
        tone={tone}
        title={t('account.recordOf', { name })}
        detail={detail}
      />
    ));
  const ownRecord = (tone: Tone, detail: string): ReactNode => (
    <ListRow icon="folder" tone={tone} title={t('account.ownRecord')} detail={detail} />
  );

  return (
    <>
      <RowsCard>
        <ListRow
          icon="person"
          tone="bad"
          title={t('account.goesAccount')}
          detail={t('account.goesAccountText')}
        />
        {!staysWithGuardian && ownRecord('bad', t('account.goesRecordText'))}
        {records(erasedNames, 'bad', t('account.goesDependantText'))}
      </RowsCard>
      <SectionLabel text={t('account.stays')} />
      <RowsCard>
        {staysWithGuardian && ownRecord('good', t('account.staysWithGuardian'))}
        {records(keptNames, 'good', t('family.ownSignIn'))}
        <ListRow
          icon="receipt"
          tone="neutral"
          title={t('account.staysAmounts')}
          detail={t('account.staysAmountsText')}
        />
      </RowsCard>
    </>
  );
}

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const { role } = useAccount();
  const plan = useDeletionPlan();
  const remove = useDeleteAccount();
  const [asking, setAsking] = useState(false);
  if (!plan.data) return <PendingScreen title={t('account.delete')} query={plan} />;

  const { waitsFor, erasedNames } = plan.data;
  const warning =
    erasedNames.length > 0
      ? t('account.deleteFamilyText', { names: erasedNames.join(', ') })
      : t('account.deleteText');

  // Awaited, since the server ends the session and this screen may be gone before it answers.
  async function deleteAccount(): Promise<void> {
    await remove.mutateAsync({});
    showToast(t('account.deleted'));
    await signOut();
  }

  return (
    <Screen
      title={t('account.delete')}
      spoken={waitsFor ? t(`errors.${waitsFor}`) : warning}
      onRefresh={plan.refetch}
      dock={
        <Button
          look="danger"
          icon="trash"
          label={t('account.delete')}
          disabled={waitsFor !== null}
          onPress={() => setAsking(true)}
        />
      }
    >
      {waitsFor && <Notice icon="hourglass" text={t(`errors.${waitsFor}`)} />}
      <SectionLabel text={t('account.goes')} />
      {role === 'patient' ? (
        <PatientConsequences {...plan.data} />
      ) : (
        <RowsCard>
          <ListRow
            icon="person"
            tone="bad"
            title={t('account.goesAccount')}
            detail={t('account.goesStaffText')}
          />
        </RowsCard>
      )}
      <ConfirmSheet
        open={asking}
        onClose={() => setAsking(false)}
        title={t('account.deleteTitle')}
        text={warning}
        confirm={{
          label: t('account.deleteForGood'),
          look: 'danger',
          icon: 'trash',
          busy: remove.isPending,
          onPress: () => void deleteAccount().catch(() => setAsking(false)),
        }}
      />
    </Screen>
  );
}
