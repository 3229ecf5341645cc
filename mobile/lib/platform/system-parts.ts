import type { Preferences } from '@leeway/core/records/schema';
import { Appearance } from 'react-native';

/** Gives the keyboard, pickers and dialogs the app's theme. */
export const matchSystemParts = (theme: Preferences['theme']): void =>
  Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
