import type { AppleSettings } from './auth/apple';
import type { CodeSender } from './auth/code-senders';
import type { GoogleSettings } from './auth/google';
import type { Queries } from './database/types';

/** What the routes work with. */
export interface Services {
  db: Queries;
  /** Milliseconds since 1970. */
  now(): number;
  codeSender: CodeSender;
  /** For each sign-in route and IP address. */
  signInsPerMinute: number;
  apple?: AppleSettings;
  google?: GoogleSettings;
}
