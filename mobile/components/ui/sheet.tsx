import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SIZE, SPACE } from '@/constants/measures';
import { paletteStyles } from '@/contexts/palette-context';
import { useNavigator } from '@/hooks/use-navigator';
import { isSecondTap } from '@/lib/platform/double-tap';
import { RoundButton } from './button';
import { CLIPPED, DETACHED, SheetInput } from './sheet-parts';
import { Inline, Stack } from './stack';
import { StyledText } from './styled-text';
import { InputContext } from './text-field';

const OPENING = { duration: 180 };

export interface SheetProps {
  title: string;
  /** In points at the usual text size. Without it the sheet is as tall as the screen allows. */
  height?: number;
  /** A swipe cannot ask before dropping edits, so it closes only a sheet that has none. */
  edited?: boolean;
  footer: ReactNode;
  children: ReactNode;
}

/** A route that shows as a bottom sheet over the screen before it. */
export function Sheet({ title, height, edited, footer, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigator = useNavigator();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const topInset = insets.top + SPACE.section;
  const fullHeight = Math.min(
    window.height - topInset,
    (height ?? Infinity) * window.fontScale + insets.bottom,
  );
  const close = (): void => {
    if (navigator.isFocused()) navigator.goBack();
  };
  return (
    <GestureHandlerRootView style={styles.scrim}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={(event) => !isSecondTap(event) && close()}
        style={StyleSheet.absoluteFill}
      />
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        snapPoints={[fullHeight]}
        topInset={topInset}
        detached={DETACHED}
        animationConfigs={OPENING}
        enableDynamicSizing={false}
        enableContentPanningGesture={false}
        enablePanDownToClose={!edited}
        keyboardBlurBehavior="restore"
        onClose={close}
        backgroundComponent={null}
        handleComponent={Handle}
        style={[
          styles.sheet,
          { marginHorizontal: Math.max(0, (window.width - SIZE.narrowPage) / 2) },
        ]}
      >
        <View role="dialog" aria-modal aria-label={title} style={styles.fill}>
          <InputContext value={SheetInput}>
            <Inline style={styles.header}>
              <StyledText role="heading" size="section" style={styles.fill}>
                {title}
              </StyledText>
              <RoundButton icon="close" label={t('common.close')} onPress={close} />
            </Inline>
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <Stack gap="card" style={styles.content}>
                {children}
              </Stack>
            </BottomSheetScrollView>
            <Stack style={[styles.footer, { paddingBottom: insets.bottom + SPACE.medium }]}>
              {footer}
            </Stack>
          </InputContext>
        </View>
      </BottomSheet>
    </GestureHandlerRootView>
  );
}

function Handle(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.grip} />
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  scrim: { flex: 1, ...CLIPPED, backgroundColor: palette.scrim },
  sheet: {
    borderTopLeftRadius: RADIUS.feature,
    borderTopRightRadius: RADIUS.feature,
    boxShadow: `0 0 0 1px ${palette.line}`,
    backgroundColor: palette.page,
  },
  fill: { flex: 1 },
  handle: { alignItems: 'center', paddingTop: SPACE.medium, paddingBottom: SPACE.tight },
  grip: { width: 40, height: 4, borderRadius: RADIUS.round, backgroundColor: palette.controlLine },
  header: { paddingLeft: SPACE.edge, paddingRight: SPACE.small },
  content: { paddingHorizontal: SPACE.edge, paddingTop: SPACE.tight, paddingBottom: SPACE.section },
  footer: {
    paddingHorizontal: SPACE.edge,
    paddingTop: SPACE.medium,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: palette.line,
  },
}));
