import { type Account, type SignInReply, signInReplySchema } from '@leeway/core/api/contract';
import { canonicalText } from '@leeway/core/records/merge';
import { createStore } from 'zustand/vanilla';
import { Backend } from '@/lib/api/backend';
import { httpTransport } from '@/lib/api/http-transport';
import { standInTransport } from '@/lib/api/stand-in-transport';
import { API_URL, IS_DEMO } from '@/lib/build-settings';
import { clearVault, readVault, writeVault } from './sign-in-vault';

export type Ending = 'by-choice' | 'signed-out' | 'account-deleted';

/** Being offline is not a state here: a stored sign-in holds until the server refuses it. */
export type Session =
  | { phase: 'starting' }
  | { phase: 'signed-out'; ending?: Ending }
  | ({ phase: 'signed-in'; backend: Backend } & SignInReply);

const transport = IS_DEMO ? standInTransport() : httpTransport(API_URL);

export const signedOutBackend = new Backend(transport);

export const sessionStore = createStore<Session>(() => ({ phase: 'starting' }));

function enter({ token, user }: SignInReply): void {
  const backend: Backend = new Backend(transport, token, (why) => {
    const session = sessionStore.getState();
    if (session.phase === 'signed-in' && session.backend === backend) void endSession(why);
  });
  sessionStore.setState({ phase: 'signed-in', token, user, backend }, true);
}

export async function restoreSession(): Promise<void> {
  try {
    enter(signInReplySchema.parse(JSON.parse((await readVault()) ?? 'null')));
  } catch {
    // Nothing usable is stored. The account's records are untouched, and return at sign-in.
    sessionStore.setState({ phase: 'signed-out' }, true);
  }
}

export async function beginSession(reply: SignInReply): Promise<void> {
  await writeVault(JSON.stringify(reply));
  enter(reply);
}

export async function endSession(ending: Ending): Promise<void> {
  sessionStore.setState({ phase: 'signed-out', ending }, true);
  await clearVault();
}

/** Keeps the server's latest word on the account, so that its plan is known offline too. */
export function refreshAccount(user: Account): void {
  const session = sessionStore.getState();
  if (session.phase !== 'signed-in' || session.user.id !== user.id) return;
  if (canonicalText(user) === canonicalText(session.user)) return;
  sessionStore.setState({ ...session, user }, true);
  void writeVault(JSON.stringify({ token: session.token, user }));
}

export async function leaveAccount(backend: Backend): Promise<void> {
  await endSession('by-choice');
  // Offline, the token cannot be revoked, but no copy of it is left.
  await backend.signOut().catch(() => {});
}

export async function deleteAccount(backend: Backend): Promise<void> {
  await backend.deleteAccount();
  await endSession('account-deleted');
}
