import { getCalendars, getLocales } from 'expo-localization';

const [{ languageTag, regionCode }] = getLocales();

/** The student's own, for reading a syllabus's dates. */
export const DEVICE_LOCALE = languageTag;
/** The app's words are English, in the order and clock of the student's region. */
export const DISPLAY_LOCALE = regionCode ? `en-${regionCode}` : 'en';
export const USES_24_HOURS = getCalendars()[0].uses24hourClock ?? undefined;

export const deviceTimeZone = (): string => getCalendars()[0].timeZone ?? 'UTC';
