/** A browser counts the clicks of a double tap itself. */
export const isSecondTap = (event: { nativeEvent: { detail?: number } }): boolean =>
  event.nativeEvent.detail === 2;
