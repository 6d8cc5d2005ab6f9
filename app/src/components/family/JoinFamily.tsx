import type { Invitation } from '@furasira/contract/routes/family';
import { INVITE_CODE_LENGTH } from '@furasira/contract/rules/family';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { errorMessage } from '../../services/api-error';
import { usePreviewInvite, useRedeemInvite } from '../../services/family';
import { showToast } from '../../utils/toast';
import { Button, Field, FieldError, Notice, Sheet } from '../index';

type FoundInvitation = Invitation & { code: string };

function CodeForm({ onFound }: { onFound: (invitation: FoundInvitation) => void }): ReactNode {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const [problem, setProblem] = useState<string>();
  const preview = usePreviewInvite();

  function lookUp(): void {
    if (code.replace(/\D/g, '').length !== INVITE_CODE_LENGTH)
      return setProblem(t('family.codeLength', { length: INVITE_CODE_LENGTH }));
    preview.mutate(
      { body: { code } },
      {
        onSuccess: (invitation) => onFound({ ...invitation, code }),
        onError: (error) => setProblem(errorMessage(error)),
      },
    );
  }

  return (
    <>
      <Field
        label={t('family.code')}
        icon="key-outline"
        inputMode="numeric"
        placeholder="00 00 00 00 00"
        value={code}
        error={problem}
        onChangeText={(typed) => {
          setCode(typed);
          setProblem(undefined);
        }}
        onSubmitEditing={lookUp}
      />
      <Button icon="arrow-forward" label={t('common.continue')} busy={preview.isPending} onPress={lookUp} />
    </>
  );
}

function Agreement({
  invitation,
  onJoined,
}: {
  invitation: FoundInvitation;
  onJoined: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const redeem = useRedeemInvite();
  const { code, inviterName } = invitation;

  function onSuccess(): void {
    showToast(t('family.joined', { inviterName }));
    onJoined();
  }

  return (
    <>
      <FieldError error={redeem.error && errorMessage(redeem.error)} />
      <Button
        icon="checkmark-circle"
        label={t('family.join')}
        busy={redeem.isPending}
        onPress={() => redeem.mutate({ body: { code } }, { onSuccess })}
      />
    </>
  );
}

/** Takes an invite code, says who sent it and what it allows, and only then accepts it. */
export function JoinFamilySheet({ open, onClose }: { open: boolean; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const [invitation, setInvitation] = useState<FoundInvitation>();
  const terms =
    invitation &&
    t(invitation.profileName ? 'family.joinAsDependant' : 'family.joinAsAdult', { replace: invitation });

  function close(): void {
    setInvitation(undefined);
    onClose();
  }

  return (
    <Sheet open={open} onClose={close} title={t('family.joinTitle')} spoken={terms ?? t('family.spokenJoin')}>
      {terms ? <Notice tone="brand" icon="people" text={terms} /> : null}
      {invitation ? (
        <Agreement invitation={invitation} onJoined={close} />
      ) : (
        <CodeForm onFound={setInvitation} />
      )}
    </Sheet>
  );
}

export function JoinFamilyButton(): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button look="soft" icon="key" label={t('family.haveCode')} onPress={() => setOpen(true)} />
      <JoinFamilySheet open={open} onClose={() => setOpen(false)} />
    </>
  );
}
