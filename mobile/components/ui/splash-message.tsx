import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SIZE, SPACE } from '@/constants/measures';
import { paletteStyles } from '@/contexts/palette-context';
import { Stack } from './stack';

/** A whole-screen message, for when there is no page to show yet. */
export function SplashMessage({ children }: { children?: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <Stack gap="card" style={styles.column}>
        {children}
      </Stack>
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.edge,
    backgroundColor: palette.page,
  },
  column: { width: '100%', maxWidth: SIZE.narrowPage },
}));
