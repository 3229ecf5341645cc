import { createStore } from 'zustand/vanilla';

export interface Toast {
  text: string;
  undo?: () => void;
}

/** The one calm line at the foot of the screen. */
export const toastStore = createStore<{ toast?: Toast }>(() => ({}));

const SHOWN_FOR_MS = 12_000;
let expiry: ReturnType<typeof setTimeout> | undefined;

export function showToast(toast: Toast | undefined): void {
  clearTimeout(expiry);
  if (toast) expiry = setTimeout(() => showToast(undefined), SHOWN_FOR_MS);
  toastStore.setState({ toast });
}
