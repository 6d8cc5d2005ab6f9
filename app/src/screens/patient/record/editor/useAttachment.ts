import type { RecordFile } from '@furasira/contract/routes/records';
import { LIMITS } from '@furasira/contract/rules/limits';
import { getDocumentAsync } from 'expo-document-picker';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { interruptedEdit, type RecordEdit } from '../../../../context/record-draft';
import { errorMessage, isUnanswered } from '../../../../services/api-error';
import { useUpload } from '../../../../services/media';
import { pickPhoto, recoverPhoto, type PhotoSource, type PickedPhoto } from '../../../../utils/pick-photo';

export type FileSource = PhotoSource | 'pdf';

export interface Attachment {
  pick: (source: FileSource) => void;
  /** From 0 to 1, while a file is on its way. */
  progress: number | undefined;
  problem: string | undefined;
  /** Sends the same file again, when the network was at fault. */
  retry: (() => void) | undefined;
}

export function useAttachment(edit: RecordEdit, onAttached: (file: RecordFile) => void): Attachment {
  const { t } = useTranslation();
  const upload = useUpload();
  const [problem, setProblem] = useState<string>();

  function send(uri: string): void {
    setProblem(undefined);
    upload.mutate(uri, {
      onSuccess: (file) => onAttached(file),
      onError: (error) => setProblem(errorMessage(error)),
    });
  }

  function attachPhoto(photo: PickedPhoto): void {
    if (photo.outcome === 'picked') send(photo.uri);
    if (photo.outcome === 'denied') setProblem(t('records.cameraDenied'));
    if (photo.outcome === 'unreadable') setProblem(t('errors.file_unreadable'));
  }

  async function attachPdf(): Promise<void> {
    const [file] = (await getDocumentAsync({ type: 'application/pdf', base64: false })).assets ?? [];
    if (!file) return;
    // Refused here, before it has cost minutes of a weak network.
    if ((file.size ?? 0) > LIMITS.fileMegabytes * 1_000_000)
      setProblem(t('errors.file_too_large', { limit: LIMITS.fileMegabytes }));
    else send(file.uri);
  }

  async function pick(source: FileSource): Promise<void> {
    upload.reset();
    await interruptedEdit.set(edit);
    await (source === 'pdf' ? attachPdf() : pickPhoto(source).then(attachPhoto)).catch(() =>
      setProblem(t('common.cannotOpen')),
    );
    await interruptedEdit.set(undefined);
  }

  const recover = useEffectEvent(() => {
    if (interruptedEdit.get()) void interruptedEdit.set(undefined).then(recoverPhoto).then(attachPhoto);
  });
  useEffect(() => recover(), []);

  return {
    pick: (source) => void pick(source),
    progress: upload.isPending ? upload.progress : undefined,
    problem,
    retry: upload.isError && isUnanswered(upload.error) ? () => send(upload.variables) : undefined,
  };
}
