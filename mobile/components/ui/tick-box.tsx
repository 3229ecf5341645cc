import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { RADIUS, SIZE } from '@/constants/measures';
import { paletteStyles } from '@/contexts/palette-context';
import { Glyph } from './glyph';
import { Tappable } from './tappable';

interface Props {
  label: string;
  ticked: boolean;
  onToggle: () => void;
}

export function TickBox({ label, ticked, onToggle }: Props): ReactNode {
  const styles = useStyles();
  const toggle = (): void => {
    onToggle();
    if (Platform.OS !== 'web') void selectionAsync();
  };
  return (
    <Tappable
      role="checkbox"
      aria-checked={ticked}
      label={label}
      onPress={toggle}
      style={styles.target}
    >
      <View style={[styles.ring, ticked && styles.ticked]}>
        {ticked && <Glyph name="checkmark" size={16} tone="onAccent" />}
      </View>
    </Tappable>
  );
}

const useStyles = paletteStyles((palette) => ({
  target: {
    width: SIZE.touch,
    minHeight: SIZE.touch,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: {
    width: 24,
    height: 24,
    borderRadius: RADIUS.round,
    borderWidth: 1.5,
    borderColor: palette.controlLine,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ticked: { borderColor: palette.accent, backgroundColor: palette.accent },
}));
