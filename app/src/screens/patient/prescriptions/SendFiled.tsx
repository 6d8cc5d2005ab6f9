import type { Point } from '@furasira/contract/rules/geo';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Hero, PendingScreen, Screen } from '../../../components';
import { LeaveGuard } from '../../../components/forms/LeaveGuard';
import { FlowSteps } from '../../../components/prescriptions/FlowSteps';
import { RequestPhoto } from '../../../components/prescriptions/RequestPhoto';
import { useNavigator } from '../../../hooks/navigation';
import { errorMessage, isUnanswered } from '../../../services/api-error';
import { useHeldPrescription, useSendHeld } from '../../../services/prescriptions';
import { applyEdits, type LineEdits } from '../../../utils/line-edits';
import { LinesEditor } from './LinesEditor';
import { SendDock } from './SendDock';
import { SendOptions } from './SendOptions';

export function SendFiled({ recordItemId }: { recordItemId: string }): ReactNode {
  const params = { kind: 'record', id: recordItemId } as const;
  const { t } = useTranslation();
  const navigator = useNavigator();
  const held = useHeldPrescription(params);
  const sending = useSendHeld();
  const [edits, setEdits] = useState<LineEdits>({});
  const [note, setNote] = useState('');
  const title = t('prescriptions.title');

  if (held.error && !isUnanswered(held.error)) {
    return (
      <Screen title={title} spoken={errorMessage(held.error)}>
        <EmptyState
          art="prescription"
          title={t('prescriptions.cannotSend')}
          text={errorMessage(held.error)}
          action={{
            icon: 'camera',
            label: t('prescriptions.from_camera'),
            onPress: () => navigator.replace('Capture'),
          }}
        />
      </Screen>
    );
  }
  if (!held.data) return <PendingScreen title={title} query={held} />;

  const lines = applyEdits(held.data.lines, edits);
  const written = note !== '' || Object.keys(edits).length > 0;
  const send = (from: Point): void =>
    sending.mutate(
      { params, body: { ...from, lines, note } },
      { onSuccess: ({ id }) => navigator.replace('Quotes', { requestId: id }) },
    );

  return (
    <Screen
      title={title}
      spoken={t('prescriptions.sendSpoken')}
      pinned={<FlowSteps step="check" />}
      dock={<SendDock onSend={send} busy={sending.isPending} />}
    >
      <Hero
        leading={<RequestPhoto fileRefs={held.data.fileRefs} size={52} />}
        overline={t('prescriptions.fromRecord')}
        title={t('prescriptions.readyToSend')}
      />
      <LinesEditor
        heading={t('prescriptions.medicines', { count: lines.length })}
        lines={lines}
        onEdit={(key, line) => setEdits({ ...edits, [key]: line })}
      />
      <SendOptions note={note} onNote={setNote} />
      <LeaveGuard unsaved={written && (sending.isIdle || sending.isError)} />
    </Screen>
  );
}
