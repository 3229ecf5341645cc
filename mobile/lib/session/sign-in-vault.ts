import * as SecureStore from 'expo-secure-store';

const KEY = 'leeway.sign-in';

export const readVault = (): Promise<string | null> => SecureStore.getItemAsync(KEY);
export const writeVault = (text: string): Promise<void> => SecureStore.setItemAsync(KEY, text);
export const clearVault = (): Promise<void> => SecureStore.deleteItemAsync(KEY);
