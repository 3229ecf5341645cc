import { RADIUS, SIZE, SPACE } from '@/constants/measures';
import { paletteStyles } from '@/contexts/palette-context';

/** The box that text, date and time fields share. */
export const useControlStyles = paletteStyles((palette) => ({
  box: {
    minHeight: SIZE.control,
    paddingHorizontal: SPACE.medium,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.controlLine,
    backgroundColor: palette.card,
  },
  text: { fontSize: 16, color: palette.ink, outlineColor: palette.accent },
  picker: { flexDirection: 'row', alignItems: 'center', gap: SPACE.small },
  wrong: { borderColor: palette.amber, backgroundColor: palette.amberWash },
}));
