import {
  addressOf,
  SERVER_TIME_HEADER,
  type RequestOf,
  type RequestParts,
  type ResponseOf,
  type RouteName,
} from '@furasira/contract/api';
import type { ErrorBody } from '@furasira/contract/errors';
import { onlineManager } from '@tanstack/react-query';
import axios, { isAxiosError, isCancel, type AxiosRequestConfig } from 'axios';
import { createStore } from 'zustand';
import { ApiError } from './api-error';
import { followServerClock } from './server-clock';

interface Connection {
  apiUrl: string;
  token?: string | undefined;
  /** Aborted at sign-out, so that no late answer acts in the next person's session. */
  signal?: AbortSignal | undefined;
  onTokenRefused?: (() => void) | undefined;
}

export const connection = createStore<Connection>(() => ({ apiUrl: '' }));

export function authorization(): Record<string, string> {
  const { token } = connection.getState();
  return token ? { authorization: `Bearer ${token}` } : {};
}

function toApiError(error: unknown): ApiError {
  // Anything that is not our own error body, such as a proxy's page, means that the API was not reached.
  const body = isAxiosError<Partial<ErrorBody> | null>(error) ? error.response?.data : undefined;
  return new ApiError(body?.error ?? 'offline', body?.details);
}

export async function send<Name extends RouteName>(
  name: Name,
  parts: RequestParts,
  config: AxiosRequestConfig = {},
): Promise<ResponseOf<Name>> {
  const { apiUrl, signal, onTokenRefused } = connection.getState();
  const { method, path } = addressOf(name, parts.params);
  try {
    const { data, headers } = await axios.request<ResponseOf<Name>>({
      method,
      baseURL: apiUrl,
      url: path,
      params: parts.query,
      data: method === 'GET' ? undefined : (parts.body ?? {}),
      timeout: 20_000,
      signal,
      ...config,
      headers: Object.assign(authorization(), config.headers),
    });
    const serverTime = Number(headers[SERVER_TIME_HEADER]);
    // A carrier's top-up page answers 200 too.
    if (!serverTime) throw new ApiError('offline');
    followServerClock(serverTime);
    onlineManager.setOnline(true);
    return data;
  } catch (cause) {
    if (isCancel(cause)) throw cause;
    const error = toApiError(cause);
    onlineManager.setOnline(error.code !== 'offline');
    if (error.code === 'signed_out') onTokenRefused?.();
    throw error;
  }
}

/** `send`, with the request checked against the contract. */
export const request: <Name extends RouteName>(
  name: Name,
  parts: RequestOf<Name>,
  config?: AxiosRequestConfig,
) => Promise<ResponseOf<Name>> = send;
