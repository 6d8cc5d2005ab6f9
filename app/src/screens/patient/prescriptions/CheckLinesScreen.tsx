import type { Point } from '@furasira/contract/rules/geo';
import { REQUEST_RULES } from '@furasira/contract/rules/quotes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Screen, SectionLabel, Skeleton } from '../../../components';
import { PatientPicker } from '../../../components/family/PatientPicker';
import { FlowSteps } from '../../../components/prescriptions/FlowSteps';
import { useActivePatient } from '../../../context/active-patient';
import { changeDraft, clearDraft, fileRefsOf, useDraft } from '../../../context/prescription-draft';
import type { ScreenProps } from '../../../hooks/navigation';
import { errorCodeOf } from '../../../services/api-error';
import { useSendDraft } from '../../../services/prescriptions';
import { applyEdits } from '../../../utils/line-edits';
import { asWritten } from './as-written';
import { ConsentCard } from './ConsentCard';
import { LinesEditor } from './LinesEditor';
import { SendDock } from './SendDock';
import { SendOptions } from './SendOptions';
import { useServerDraft } from './useServerDraft';

/** A server's draft that has ended is forgotten, so that the next tap makes a new one. */
function forgetIfEnded(error: Error): void {
  const code = errorCodeOf(error);
  if (code === 'not_found' || code === 'request_closed') void changeDraft({ onServer: undefined });
}

export function CheckLinesScreen({ navigation }: ScreenProps<'CheckLines'>): ReactNode {
  const { t } = useTranslation();
  const draft = useDraft();
  const { profileId, name, isSelf } = useActivePatient();
  const { reading, lines: read, creating, setConsent, withId } = useServerDraft(profileId);
  const sending = useSendDraft();
  const lines = applyEdits(read, draft.edits);
  const nothingRead = draft.consent && reading !== 'pending' && read.length === 0;

  function showQuotes({ id }: { id: string }): void {
    navigation.popToTop();
    navigation.navigate('Quotes', { requestId: id });
    void clearDraft();
  }

  function send(from: Point): void {
    const body = { ...from, profileId, lines: lines.map(asWritten), note: draft.note };
    withId((id) =>
      sending.mutate({ params: { id }, body }, { onSuccess: showQuotes, onError: forgetIfEnded }),
    );
  }

  function spoken(): string {
    if (!draft.consent) return t('prescriptions.consentSpoken');
    if (reading === 'pending') return t('prescriptions.reading');
    if (nothingRead) return t('prescriptions.nothingRead');
    const advice = lines.every(({ settled }) => settled)
      ? 'prescriptions.sendSpoken'
      : 'prescriptions.unsureSpoken';
    return `${t('prescriptions.medicines', { count: lines.length })}. ${t(advice)}`;
  }

  return (
    <Screen
      title={t('prescriptions.title')}
      spoken={spoken()}
      pinned={<FlowSteps step="check" />}
      dock={
        <SendDock
          forName={isSelf ? undefined : name}
          onSend={send}
          busy={creating || sending.isPending}
          early={reading === 'pending'}
        />
      }
    >
      <ConsentCard
        fileRefs={fileRefsOf(draft)}
        value={draft.consent}
        disabled={creating || sending.isPending}
        onChange={setConsent}
      />
      {reading === 'pending' && (
        <>
          <SectionLabel text={t('prescriptions.reading')} />
          <Skeleton cards={lines.length > 0 ? 1 : 2} />
        </>
      )}
      {nothingRead && <Notice tone="brand" text={t('prescriptions.nothingRead')} />}
      {!draft.consent && lines.length === 0 && (
        <Notice tone="brand" text={t('prescriptions.photoIsEnough')} />
      )}
      <LinesEditor
        heading={t(read.length >= lines.length ? 'prescriptions.medicinesRead' : 'prescriptions.medicines', {
          count: lines.length,
        })}
        lines={lines}
        onEdit={(key, line) => void changeDraft({ edits: { ...draft.edits, [key]: line } })}
      />
      <PatientPicker />
      <SendOptions note={draft.note} onNote={(note) => void changeDraft({ note })} />
      {draft.pages.length < REQUEST_RULES.pages && (
        <Button
          look="link"
          icon="camera-outline"
          label={t('prescriptions.addPage')}
          onPress={() => navigation.goBack()}
        />
      )}
    </Screen>
  );
}
