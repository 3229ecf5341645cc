// The sheet library's own input throws on blur in a browser.
export { TextInput as SheetInput } from 'react-native';

/** With `hidden`, a browser would scroll the whole sheet to reach a field that is still sliding in. */
export const CLIPPED = { overflow: 'clip' };
/** The only way to take `overflow: hidden` off the library's own container. */
export const DETACHED = true;
