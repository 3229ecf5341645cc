import type { AppleRequest, GoogleRequest } from '@leeway/core/api/contract';

export type Provider = 'apple' | 'google';
export type Identity = Omit<AppleRequest, 'role'> | Omit<GoogleRequest, 'role'>;
/** Shows the provider's own sign-in. Resolves to nothing if the person backs out. */
export type AskIdentity = (provider: Provider) => Promise<Identity | undefined>;
