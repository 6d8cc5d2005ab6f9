import { addressOf, type ResponseOf } from '@furasira/contract/api';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { ImageSource } from 'expo-image';
import { useState } from 'react';
import { ApiError, isUnanswered } from './api-error';
import { authorization, connection, send } from './http';

type PhotoSize = 'thumbnail' | 'full';

const UPLOAD_TIMEOUT_MS = 300_000;

export function photoSource(fileRef: string, size: PhotoSize): ImageSource {
  const { path } = addressOf('GET /media/:fileRef', { fileRef });
  return { uri: `${connection.getState().apiUrl}${path}?size=${size}`, headers: authorization() };
}

/** A multipart body whose `file` is what a picker gave. The server judges its type by content. */
export async function fileForm(uri: string): Promise<FormData> {
  const form = new FormData();
  if (/^(blob|data):/.test(uri)) {
    const held = await fetch(uri).catch(() => Promise.reject(new ApiError('file_unreadable')));
    form.append('file', await held.blob());
  } else {
    // React Native streams a file on disk from its address, which the standard types do not describe.
    const onDisk: object = { uri, name: 'upload', type: 'application/octet-stream' };
    form.append('file', onDisk as Blob);
  }
  return form;
}

type Upload = UseMutationResult<ResponseOf<'POST /media'>, Error, string> & {
  /** From 0 to 1. */
  progress: number;
};

/** Uploads the file at a local address, trying once more if the server does not answer. The screen shows `error`. */
export function useUpload(): Upload {
  const [progress, setProgress] = useState(0);
  const mutation = useMutation({
    async mutationFn(uri: string) {
      setProgress(0);
      return send(
        'POST /media',
        { body: await fileForm(uri) },
        {
          headers: { 'content-type': 'multipart/form-data' },
          timeout: UPLOAD_TIMEOUT_MS,
          onUploadProgress: (event) => setProgress(event.progress ?? 0),
        },
      );
    },
    retry: (failures, error) => failures < 1 && isUnanswered(error),
  });
  return { ...mutation, progress };
}
