import { SIGN_IN_CODE_LENGTH } from '@furasira/contract/rules/accounts';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, CodeInput, Detail, FieldError, Sheet } from '../../../../components';
import { askForNewPin } from '../../../../context/record-lock';
import { formatPhone } from '../../../../i18n/format';
import { identifierOf, useAccount, useCheckOwnCode } from '../../../../services/account';
import { errorMessage } from '../../../../services/api-error';
import { useSendCode } from '../../../../services/auth';

function CodeCheck(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const [code, setCode] = useState('');
  const [sent, setSent] = useState(false);
  const send = useSendCode();
  const check = useCheckOwnCode();

  function sendCode(): void {
    const body = { identifier: identifierOf(account), language: account.language };
    send.mutate({ body }, { onSuccess: () => setSent(true) });
  }

  return (
    <>
      {sent && (
        <CodeInput
          label={t('auth.code')}
          length={SIGN_IN_CODE_LENGTH}
          value={code}
          error={check.error && errorMessage(check.error)}
          onChange={setCode}
          onComplete={(typed) =>
            check.mutate({ body: { code: typed } }, { onSuccess: askForNewPin, onError: () => setCode('') })
          }
        />
      )}
      <FieldError error={send.error && errorMessage(send.error)} />
      <Button
        look={sent ? 'link' : 'primary'}
        icon="chatbox-ellipses"
        label={t(sent ? 'auth.resend' : 'auth.getCode')}
        busy={send.isPending}
        onPress={sendCode}
      />
    </>
  );
}

export function ForgotPinSheet({ open, onClose }: { open: boolean; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const text = t('records.forgotPinText', { identifier: formatPhone(identifierOf(useAccount())) });
  return (
    <Sheet open={open} onClose={onClose} title={t('records.forgotPin')} spoken={text}>
      <Detail variant="body">{text}</Detail>
      <CodeCheck />
    </Sheet>
  );
}
