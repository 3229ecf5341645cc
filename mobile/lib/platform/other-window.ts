/** A phone runs one copy of the app, so `onOpenedElsewhere` never fires. */
export const claimWindow: (onOpenedElsewhere: () => void) => () => void = () => () => {};
