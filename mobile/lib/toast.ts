import { createStore } from 'zustand/vanilla';

export interface Toast {
  text: string;
  undo?: () => void;
}

/** The one calm line at the foot of the screen. */
export const toastStore = createStore<{ toast?: Toast }>(() => ({}));

export const showToast = (toast: Toast | undefined): void => toastStore.setState({ toast });
