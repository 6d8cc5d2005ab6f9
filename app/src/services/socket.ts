import type { AppEvents, ServerEvents } from '@furasira/contract/events';
import type { QueryClient } from '@tanstack/react-query';
import { io, type Socket } from 'socket.io-client';
import { connection } from './http';
import { probe } from './online';
import { reloadTopics } from './query-cache';

export type AppSocket = Socket<ServerEvents, AppEvents>;

const REJOIN_MS = 3000;

export function openSocket(cache: QueryClient): { socket: AppSocket; close: () => void } {
  const { apiUrl, token, onTokenRefused } = connection.getState();
  const socket: AppSocket = io(apiUrl, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelayMax: 10_000,
  });
  let rejoin: ReturnType<typeof setTimeout> | undefined;

  socket.on('changed', (topics) => void reloadTopics(cache, topics));
  // Events are not replayed, so whatever was missed is reloaded.
  socket.on('connect', () => void cache.invalidateQueries(undefined, { cancelRefetch: false }));
  socket.on('disconnect', () => void (socket.active ? probe() : socket.connect()));
  socket.on('connect_error', ({ message }) => {
    if (message === 'signed_out') onTokenRefused?.();
    else if (!socket.active) rejoin = setTimeout(() => socket.connect(), REJOIN_MS);
  });

  return {
    socket,
    close() {
      clearTimeout(rejoin);
      socket.off().close();
    },
  };
}
