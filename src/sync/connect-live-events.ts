import type { Services } from '@/services/services';

import { getRetryDelayMs } from './get-retry-delay';

const INVALID_SESSION_CLOSE_CODE = 4401;

/** Calls `onEvent` whenever the server reports a change. Returns the disconnect function. */
export function connectLiveEvents(
  { apiUrl, createWebSocket }: Pick<Services, 'apiUrl' | 'createWebSocket'>,
  token: string,
  onEvent: () => void,
): () => void {
  let socket: WebSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function connect(): void {
    socket = createWebSocket(`${apiUrl.replace(/^http/, 'ws')}/events`);
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = () => {
      failureCount = 0;
      onEvent();
    };
    socket.onclose = ({ code }) => {
      // The sync that this prompts gets a 401, which ends the session.
      if (code === INVALID_SESSION_CLOSE_CODE) onEvent();
      reconnectTimer = setTimeout(connect, getRetryDelayMs(failureCount));
      failureCount += 1;
    };
  }

  connect();
  return () => {
    clearTimeout(reconnectTimer);
    socket.onclose = null;
    socket.close();
  };
}
