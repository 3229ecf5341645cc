import type { Preferences } from '@leeway/core/records/schema';
import { hide as hideSplash } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { StyledText } from '@/components/ui/styled-text';
import { SPACE } from '@/constants/measures';
import { PaletteProvider, paletteStyles } from '@/contexts/palette-context';
import { IS_DEMO } from '@/lib/build-settings';

function DemoMark(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <SafeAreaView edges={['top']} style={styles.mark}>
      <StyledText size="tiny" tone="amber">
        {t('app.demo')}
      </StyledText>
    </SafeAreaView>
  );
}

/** Wraps whatever the app first has to show. The splash screen stays until there is something. */
export function Shell({
  theme = 'system',
  children,
}: {
  theme?: Preferences['theme'];
  children: ReactNode;
}): ReactNode {
  useEffect(hideSplash, []);
  return (
    <PaletteProvider theme={theme}>
      {IS_DEMO && <DemoMark />}
      <SafeAreaProvider>{children}</SafeAreaProvider>
    </PaletteProvider>
  );
}

const useStyles = paletteStyles((palette) => ({
  mark: { alignItems: 'center', padding: SPACE.tight, backgroundColor: palette.amberWash },
}));
