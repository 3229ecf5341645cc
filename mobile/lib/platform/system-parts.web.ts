import type { Preferences } from '@leeway/core/records/schema';

/** Gives scroll bars and the time input the app's theme. */
export function matchSystemParts(theme: Preferences['theme']): void {
  document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
}
