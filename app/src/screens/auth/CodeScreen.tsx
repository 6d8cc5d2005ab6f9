import { SIGN_IN_CODE_LENGTH } from '@furasira/contract/rules/accounts';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ArtDisc, Button, CodeInput, Column, Detail, Screen, Text } from '../../components';
import { usePreferences } from '../../context/preferences';
import { beginSession } from '../../context/session';
import { useDevice } from '../../device';
import type { ScreenProps } from '../../hooks/navigation';
import { formatPhone } from '../../i18n/format';
import { errorMessage, isUnanswered } from '../../services/api-error';
import { useSendCode, useVerifyCode } from '../../services/auth';
import { showToast } from '../../utils/toast';

export function CodeScreen({ route }: ScreenProps<'Code'>): ReactNode {
  const { identifier } = route.params;
  const { t } = useTranslation();
  const device = useDevice();
  const { language, pictureMode } = usePreferences();
  const [code, setCode] = useState('');
  const verify = useVerifyCode();
  const sendCode = useSendCode();

  function submit(digits: string): void {
    verify.mutate(
      // Off is only the default here, and must not undo what the account chose earlier.
      { body: { identifier, code: digits, language, pictureMode: pictureMode || undefined } },
      {
        onSuccess: ({ token }) => void beginSession(device, token),
        onError: (error) => setCode(isUnanswered(error) ? digits : ''),
      },
    );
  }

  function resend(): void {
    verify.reset();
    sendCode.mutate({ body: { identifier, language } }, { onSuccess: () => showToast(t('auth.resent')) });
  }

  const error = verify.error ?? sendCode.error;
  return (
    <Screen
      title={t('auth.codeTitle')}
      spoken={t('auth.spokenCode')}
      dock={
        <Button
          label={t('auth.verify')}
          icon="log-in"
          busy={verify.isPending || verify.isSuccess}
          disabled={code.length < SIGN_IN_CODE_LENGTH}
          onPress={() => submit(code)}
        />
      }
    >
      <Column gap="gutter">
        <Column gap="sm" align="center">
          <ArtDisc picture="phone" size={120} />
          <Detail variant="body" centered>
            {t('auth.codeSentTo')}
          </Detail>
          <Text variant="title" centered>
            {formatPhone(identifier)}
          </Text>
        </Column>
        <CodeInput
          label={t('auth.code')}
          length={SIGN_IN_CODE_LENGTH}
          value={code}
          onChange={setCode}
          onComplete={submit}
          error={error && errorMessage(error)}
        />
      </Column>
      <Button
        look="link"
        icon="refresh"
        label={t('auth.resend')}
        busy={sendCode.isPending}
        onPress={resend}
      />
    </Screen>
  );
}
