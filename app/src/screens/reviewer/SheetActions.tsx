import type { SheetStatus } from '@furasira/contract/routes/catalogue';
import type { Language } from '@furasira/contract/rules/accounts';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet } from '../../components';
import { useNavigator } from '../../hooks/navigation';
import { useApproveSheet, useWriteSheet } from '../../services/catalogue';
import type { SheetEdit } from './useSheetEdit';

interface Props {
  params: { id: string; language: Language };
  status: SheetStatus;
  edit: SheetEdit;
  onIncomplete: () => void;
  onSaved: () => void;
}

/** The one next step: save, then approve, then on to the other sheets. */
export function SheetActions({ params, status, edit, onIncomplete, onSaved }: Props): ReactNode {
  const { t } = useTranslation();
  // Held while the question is open, so that a text changed behind it is not approved unread.
  const [revisionRead, setRevisionRead] = useState(0);
  const write = useWriteSheet();
  const approve = useApproveSheet();
  const navigator = useNavigator();
  const { uses, warnings, revision } = edit.wording;

  function save(): void {
    if (!uses.trim() || !warnings.trim()) onIncomplete();
    else write.mutate({ params, body: { uses, warnings, revision } }, { onSuccess: onSaved });
  }

  if (edit.unsaved || status === 'missing') {
    return <Button icon="save" label={t('common.save')} busy={write.isPending} onPress={save} />;
  }
  return (
    <>
      {status === 'approved' ? (
        <Button
          look="soft"
          icon="reader"
          label={t('catalogue.otherSheets')}
          onPress={() => navigator.goBack()}
        />
      ) : (
        <Button
          icon="shield-checkmark"
          label={t('catalogue.approve')}
          onPress={() => setRevisionRead(revision)}
        />
      )}
      <ConfirmSheet
        open={revisionRead > 0}
        onClose={() => setRevisionRead(0)}
        title={t('catalogue.publishTitle')}
        text={t('catalogue.publishText')}
        confirm={{
          label: t('catalogue.publish'),
          busy: approve.isPending,
          onPress: () =>
            approve.mutate(
              { params, body: { revision: revisionRead } },
              { onSettled: () => setRevisionRead(0) },
            ),
        }}
      />
    </>
  );
}
