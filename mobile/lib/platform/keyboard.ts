import { Keyboard } from 'react-native';

/** On Android, a sheet that opens over a raised keyboard is never told of it, and stays beneath it. */
export function afterKeyboardHides(action: () => void): void {
  if (!Keyboard.isVisible()) return action();
  const subscription = Keyboard.addListener('keyboardDidHide', () => {
    subscription.remove();
    action();
  });
  Keyboard.dismiss();
}
