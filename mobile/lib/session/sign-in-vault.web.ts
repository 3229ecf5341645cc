// Browsers have no keychain.
const KEY = 'leeway.sign-in';

export const readVault = async (): Promise<string | null> => localStorage.getItem(KEY);
export const writeVault = async (text: string): Promise<void> => localStorage.setItem(KEY, text);
export const clearVault = async (): Promise<void> => localStorage.removeItem(KEY);
