import * as AppleAuthentication from 'expo-apple-authentication';
import { randomUUID } from 'expo-crypto';
import { RequestFailure } from '@/lib/api/request-failure';
import { GOOGLE_CLIENT_IDS } from '@/lib/build-settings';
import type { AskIdentity, Identity } from './identity-types';

async function askApple(): Promise<Identity | undefined> {
  if (!(await AppleAuthentication.isAvailableAsync()))
    throw new RequestFailure('provider-not-configured');
  const nonce = randomUUID();
  try {
    const { identityToken, authorizationCode } = await AppleAuthentication.signInAsync({
      nonce,
      requestedScopes: [AppleAuthentication.AppleAuthenticationScope.EMAIL],
    });
    if (!identityToken) throw new RequestFailure('wrong-identity-token');
    return { identityToken, authorizationCode, nonce };
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_REQUEST_CANCELED') return undefined;
    throw error;
  }
}

async function askGoogle(): Promise<Identity | undefined> {
  if (!GOOGLE_CLIENT_IDS.webClientId) throw new RequestFailure('provider-not-configured');
  // Importing it throws where the native module is missing, so only a tap pays for that.
  const { GoogleSignin } = await import('@react-native-google-signin/google-signin');
  GoogleSignin.configure(GOOGLE_CLIENT_IDS);
  await GoogleSignin.hasPlayServices();
  // Otherwise a shared device would skip the account chooser.
  await GoogleSignin.signOut();
  const answer = await GoogleSignin.signIn();
  if (answer.type === 'cancelled') return undefined;
  if (!answer.data.idToken) throw new RequestFailure('wrong-identity-token');
  return { identityToken: answer.data.idToken };
}

export const askIdentity: AskIdentity = (provider) =>
  provider === 'apple' ? askApple() : askGoogle();
