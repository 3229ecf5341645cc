import { vi } from 'vitest';
import '@/locales/start-i18n';

vi.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-US', regionCode: 'US' }],
  getCalendars: () => [{ timeZone: 'America/New_York', uses24hourClock: false }],
}));
