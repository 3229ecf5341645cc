export interface Call {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  token?: string;
  body?: unknown;
}

export interface Answer {
  ok: boolean;
  body: unknown;
}

/** How the app reaches a backend: the real one over HTTP, or the demo's stand-in. */
export interface Transport {
  /** Rejects when the backend cannot be reached. */
  send(call: Call): Promise<Answer>;
  /** Calls `onNews` whenever there may be something to pull, until the result is called. */
  listen(token: string, onNews: () => void): () => void;
}
