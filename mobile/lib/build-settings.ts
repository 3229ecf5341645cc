import { Platform } from 'react-native';

// Expo inlines each EXPO_PUBLIC_ variable when it bundles. docs/phones.md lists them.

export const IS_DEMO = process.env.EXPO_PUBLIC_DEMO === '1';

export const API_URL = (
  process.env.EXPO_PUBLIC_API_URL ||
  (Platform.OS === 'web' ? location.origin : 'http://localhost:4280')
).replace(/\/$/, '');

export const BILLING_OUTCOME = process.env.EXPO_PUBLIC_BILLING_OUTCOME;

export const GOOGLE_CLIENT_IDS = {
  webClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
  iosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
};
