import { RequestFailure } from '@/lib/api/request-failure';
import type { AskIdentity } from './identity-types';

/** In a browser both providers need their own scripts, and the page loads nothing from elsewhere. */
export const askIdentity: AskIdentity = () =>
  Promise.reject(new RequestFailure('provider-not-configured'));
