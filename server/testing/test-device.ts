import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import {
  type Account,
  errorReplySchema,
  pullReplySchema,
  type PushReply,
  pushReplySchema,
  type Role,
  signInReplySchema,
} from '@leeway/core/api/contract';
import type { AnyRecord } from '@leeway/core/records/schema';
import WebSocket from 'ws';

export interface Answer {
  status: number;
  body: unknown;
  /** The status, and the error's code if there is one: `200`, `409 family-full`. */
  outcome: string;
}

export async function toAnswer(response: Response): Promise<Answer> {
  const { status, ok } = response;
  const body: unknown = await response.json();
  const outcome = ok ? `${status}` : `${status} ${errorReplySchema.parse(body).error}`;
  return { status, body, outcome };
}

/** `route` is a method and a path: `POST /auth/code`. */
export async function call(url: string, route: string, body?: unknown, token?: string) {
  const [method, path] = route.split(' ');
  const headers = {
    'content-type': 'application/json',
    ...(token && { authorization: `Bearer ${token}` }),
  };
  return toAnswer(await fetch(`${url}${path}`, { method, headers, body: JSON.stringify(body) }));
}

export class LiveSocket {
  readonly socket: WebSocket;
  readonly closed: Promise<string>;
  pulls = 0;

  constructor(url: string, greeting?: string, options?: WebSocket.ClientOptions) {
    this.socket = new WebSocket(`${url.replace('http', 'ws')}/sync/live`, options);
    this.socket.on('open', () => greeting !== undefined && this.socket.send(greeting));
    this.socket.on('message', (message) => String(message) === 'pull' && this.pulls++);
    this.closed = once(this.socket, 'close').then(([code, reason]) => `${code} ${reason}`.trim());
  }

  /** Waits until this many `pull` messages have come, the opening one included. */
  async heard(count: number): Promise<void> {
    const signal = AbortSignal.timeout(20_000);
    while (this.pulls < count) await once(this.socket, 'message', { signal });
  }
}

/** A signed-in client that checks replies against the contract. */
export class TestDevice {
  constructor(
    readonly url: string,
    readonly token: string,
    readonly user: Account,
  ) {}

  /** The same session, talking to another instance. */
  at(url: string): TestDevice {
    return new TestDevice(url, this.token, this.user);
  }

  call(route: string, body?: unknown): Promise<Answer> {
    return call(this.url, route, body, this.token);
  }

  async push(...records: AnyRecord[]): Promise<PushReply> {
    return pushReplySchema.parse((await this.call('POST /sync/push', { records })).body);
  }

  async pull(since = 0) {
    return pullReplySchema.parse((await this.call(`GET /sync/pull?since=${since}`)).body);
  }

  async pullPages(since = 0) {
    let page = await this.pull(since);
    const pages = [page];
    while (page.more) pages.push((page = await this.pull(page.since)));
    return pages;
  }

  async listen(options?: WebSocket.ClientOptions): Promise<LiveSocket> {
    const live = new LiveSocket(this.url, JSON.stringify({ token: this.token }), options);
    await live.heard(1);
    return live;
  }
}

export const newAddress = (): string => `${randomUUID()}@example.com`;

export interface SignInTarget {
  url: string;
  codeFor(email: string): string | Promise<string>;
}

export async function signIn(
  server: SignInTarget,
  role: Role = 'student',
  address?: string | null,
): Promise<TestDevice> {
  const email = address ?? newAddress();
  await call(server.url, 'POST /auth/code', { email });
  const code = await server.codeFor(email);
  const { body } = await call(server.url, 'POST /auth/verify', { email, code, role });
  const { token, user } = signInReplySchema.parse(body);
  return new TestDevice(server.url, token, user);
}
