import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmRow } from '../../../components/forms/ConfirmRow';
import { useEndLink } from '../../../services/family';

/** `profileId` is the linked profile, and `name` the person on the other side. */
export function EndLinkRow({ profileId, name }: { profileId: string; name: string }): ReactNode {
  const { t } = useTranslation();
  const end = useEndLink();
  return (
    <ConfirmRow
      icon="unlink"
      label={t('family.endLink')}
      question={t('family.endLinkTitle', { name })}
      consequence={t('family.endLinkText')}
      busy={end.isPending}
      onConfirm={() => end.mutate({ params: { id: profileId } })}
    />
  );
}
