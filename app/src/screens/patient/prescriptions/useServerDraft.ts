import type { PrescriptionRequest, ReadLine } from '@furasira/contract/routes/prescriptions';
import { useEffect, useEffectEvent } from 'react';
import {
  changeDraft,
  contentsOf,
  currentDraft,
  fileRefsOf,
  requestIdOf,
  useDraft,
} from '../../../context/prescription-draft';
import { useOnline } from '../../../services/online';
import { useCreateDraft, useDiscardDraft, useRequest } from '../../../services/prescriptions';

// The socket says when reading is done; asking as well ends the wait if the socket or the worker is down.
const ASK_EVERY_MS = 4000;

interface ServerDraft {
  reading: PrescriptionRequest['extraction'];
  lines: ReadLine[];
  creating: boolean;
  setConsent: (consent: boolean) => void;
  /** Calls back with its id, creating it first if need be. */
  withId: (then: (id: string) => void) => void;
}

/** The server's side of the draft. It is made when consent is given, or else at the moment of sending. */
export function useServerDraft(profileId: string): ServerDraft {
  const draft = useDraft();
  const online = useOnline();
  const create = useCreateDraft();
  const discard = useDiscardDraft();
  const id = requestIdOf(draft);
  const { data, error, refetch } = useRequest(draft.consent ? id : undefined);

  function withId(then?: (id: string) => void): void {
    const now = currentDraft();
    const known = requestIdOf(now);
    if (known) return then?.(known);
    create.mutate(
      { body: { profileId, fileRefs: fileRefsOf(now), extractConsent: now.consent } },
      {
        onSuccess: (made) =>
          void changeDraft({ onServer: { id: made.id, contents: contentsOf(now) } }).then(() =>
            then?.(made.id),
          ),
      },
    );
  }

  const startReading = useEffectEvent(() => withId());
  const unread = draft.consent && !id && online;
  useEffect(() => {
    if (unread) startReading();
  }, [unread]);

  function readingState(): ServerDraft['reading'] {
    if (!draft.consent) return 'none';
    if (data && data.extraction !== 'pending') return data.extraction;
    return !online || error || create.error ? 'failed' : 'pending';
  }

  const reading = readingState();
  const waiting = reading === 'pending' && id !== undefined;
  useEffect(() => {
    if (!waiting) return undefined;
    const timer = setInterval(() => void refetch({ cancelRefetch: false }), ASK_EVERY_MS);
    return () => clearInterval(timer);
  }, [waiting, refetch]);

  return {
    reading,
    lines: data?.lines ?? [],
    creating: create.isPending,
    withId,
    setConsent(consent) {
      if (id && data?.status === 'draft') discard.mutate({ params: { id } });
      void changeDraft({ consent, onServer: undefined });
    },
  };
}
