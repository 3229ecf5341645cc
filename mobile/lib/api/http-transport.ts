import { retryDelayMs } from '@/lib/sync/retry-delay';
import type { Transport } from './transport';

/** `fetch` has no time-out of its own on Android. */
const GIVE_UP_AFTER_MS = 30_000;
const LONGEST_RECONNECT_MS = 8000;
const TOKEN_REFUSED = 4401;

export const httpTransport = (baseUrl: string): Transport => ({
  async send({ method, path, token, body }) {
    const abort = new AbortController();
    const timer = setTimeout(() => abort.abort(), GIVE_UP_AFTER_MS);
    try {
      const response = await fetch(baseUrl + path, {
        method,
        signal: abort.signal,
        headers: {
          ...(token && { authorization: `Bearer ${token}` }),
          ...(body !== undefined && { 'content-type': 'application/json' }),
        },
        body: JSON.stringify(body),
      });
      return { ok: response.ok, body: (await response.json()) as unknown };
    } finally {
      clearTimeout(timer);
    }
  },

  listen(token, onNews) {
    let socket: WebSocket;
    let reconnect: ReturnType<typeof setTimeout> | undefined;
    let failures = 0;
    const connect = (): void => {
      socket = new WebSocket(`${baseUrl.replace(/^http/, 'ws')}/sync/live`);
      // Browsers allow no headers here, and a token in the address would end up in logs.
      socket.onopen = () => socket.send(JSON.stringify({ token }));
      socket.onmessage = () => {
        failures = 0;
        onNews();
      };
      socket.onclose = ({ code }) => {
        // The next pull says why the token was refused.
        if (code === TOKEN_REFUSED) onNews();
        reconnect = setTimeout(connect, retryDelayMs(failures++, LONGEST_RECONNECT_MS));
      };
    };
    connect();
    return () => {
      clearTimeout(reconnect);
      socket.onclose = null;
      socket.close();
    };
  },
});
