import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  changeDraft,
  clearDraft,
  currentDraft,
  useDraft,
  type DraftPage,
} from '../../../context/prescription-draft';
import { useNavigator } from '../../../hooks/navigation';
import { useUpload } from '../../../services/media';
import { fetchPhotoQuality, type PhotoQuality } from '../../../services/prescriptions';
import { pickPhoto, recoverPhoto, type PhotoSource, type PickedPhoto } from '../../../utils/pick-photo';
import { showToast } from '../../../utils/toast';

interface Pages {
  pages: DraftPage[];
  /** From 0 to 1 while a page is on its way to the server. */
  progress: number | undefined;
  error: Error | null;
  /** Photographs the page at that place, anew or for the first time. */
  take: (source: PhotoSource, place: number) => void;
  remove: (place: number) => void;
  proceed: () => void;
}

export function usePages(onDenied: () => void): Pages {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { pages } = useDraft();
  const upload = useUpload();
  const [uploading, setUploading] = useState(false);

  async function uploadPage({ uri }: DraftPage): Promise<PhotoQuality> {
    const { fileRef } = await upload.mutateAsync(uri);
    const uploaded = { uri, fileRef, quality: await fetchPhotoQuality(fileRef) };
    await changeDraft({ pages: currentDraft().pages.map((page) => (page.uri === uri ? uploaded : page)) });
    return uploaded.quality;
  }

  /** It never moves on past a flaw that the patient has not been shown. */
  async function uploadPages({ thenCheck }: { thenCheck: boolean }): Promise<void> {
    setUploading(true);
    try {
      const qualities = [];
      for (const page of currentDraft().pages) if (!page.fileRef) qualities.push(await uploadPage(page));
      const flawless = qualities.every((quality) => quality === 'good');
      if (thenCheck && flawless && navigator.isFocused()) navigator.navigate('CheckLines');
    } catch {
      // The screen shows `upload.error`, and the page waits in the draft.
    }
    setUploading(false);
  }

  async function receive(photo: PickedPhoto, place: number): Promise<void> {
    const next = [...currentDraft().pages];
    if (photo.outcome === 'picked') next.splice(place, 1, { uri: photo.uri });
    await changeDraft({ pages: next, picking: undefined });

    if (photo.outcome === 'denied') onDenied();
    if (photo.outcome === 'unreadable') showToast(t('prescriptions.photoFailed'), 'bad');
    // Most prescriptions are one page, so a good first photo goes straight on.
    if (photo.outcome === 'picked') await uploadPages({ thenCheck: next.length === 1 });
  }

  async function take(source: PhotoSource, place: number): Promise<void> {
    await changeDraft({ picking: place });
    await receive(await pickPhoto(source), place);
  }

  const recover = useEffectEvent(() => {
    const { picking } = currentDraft();
    if (picking !== undefined) void recoverPhoto().then((photo) => receive(photo, picking));
  });
  useEffect(() => recover(), []);

  return {
    pages,
    progress: uploading ? upload.progress : undefined,
    error: upload.error,
    take: (source, place) => void take(source, place),
    remove(place) {
      upload.reset();
      const left = pages.filter((_, index) => index !== place);
      // Consent and lines belong to that paper, not to the next one.
      void (left.length > 0 ? changeDraft({ pages: left }) : clearDraft());
    },
    proceed: () => void uploadPages({ thenCheck: true }),
  };
}
