import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Detail, Field, Notice, Text } from '../../components';
import { usePreferences } from '../../context/preferences';
import { useSession } from '../../context/session';
import { errorMessage, isUnanswered } from '../../services/api-error';
import { useCapabilities, useSendCode } from '../../services/auth';

export function IdentifierCard({ onSent }: { onSent: (identifier: string) => void }): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const { language, pictureMode } = usePreferences();
  const tokenRefused = useSession((session) => session.status === 'signedOut' && session.tokenRefused);
  const hasSms = useCapabilities().data?.sms ?? true;
  const sendCode = useSendCode();

  function submit(): void {
    sendCode.mutate(
      { body: { identifier: typed, language } },
      { onSuccess: ({ identifier }) => onSent(identifier) },
    );
  }

  return (
    <Card>
      <Text variant="heading" role="heading">
        {t('auth.signIn')}
      </Text>
      {tokenRefused && <Notice text={t('errors.signed_out')} />}
      <Field
        label={t(hasSms ? 'auth.identifier' : 'auth.email')}
        icon={hasSms && !/[a-z@]/i.test(typed) ? 'call-outline' : 'mail-outline'}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={submit}
        error={sendCode.error && errorMessage(sendCode.error)}
      />
      <Button
        icon={pictureMode ? 'arrow-forward' : undefined}
        label={t(isUnanswered(sendCode.error) ? 'common.retry' : 'auth.getCode')}
        busy={sendCode.isPending}
        onPress={submit}
      />
      <Detail centered>{t(hasSms ? 'auth.noPassword' : 'auth.emailOnly')}</Detail>
    </Card>
  );
}
