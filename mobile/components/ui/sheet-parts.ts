export { BottomSheetTextInput as SheetInput } from '@gorhom/bottom-sheet';

export const CLIPPED = { overflow: 'hidden' } as const;
export const DETACHED = false;
