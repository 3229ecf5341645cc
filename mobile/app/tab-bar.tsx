import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Glyph } from '@/components/ui/glyph';
import { StyledText } from '@/components/ui/styled-text';
import { Tappable } from '@/components/ui/tappable';
import { RADIUS, SIZE, SPACE } from '@/constants/measures';
import type { TabRoutes } from '@/constants/routes';
import { paletteStyles } from '@/contexts/palette-context';
import { usePreloadedTabs } from '@/hooks/use-preloaded-tabs';

const ICONS = {
  Today: 'today',
  Calendar: 'calendar',
  Assignments: 'reader',
  Grades: 'school',
  Settings: 'settings',
} as const;

const TAB_NAMES = Object.keys(ICONS);

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  usePreloadedTabs(navigation, TAB_NAMES);
  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACE.small) }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabRoutes;
          const active = index === state.index;
          const tone = active ? 'accent' : 'quiet';
          return (
            <Tappable
              key={route.key}
              role="tab"
              aria-selected={active}
              label={t(`tabs.${name}`)}
              onPress={() => navigation.navigate(name)}
              style={[styles.tab, active && styles.active]}
            >
              <Glyph name={active ? ICONS[name] : `${ICONS[name]}-outline`} tone={tone} />
              <StyledText size="tiny" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.15}>
                {t(`tabs.${name}`)}
              </StyledText>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  bar: {
    paddingTop: SPACE.tight,
    paddingHorizontal: SPACE.small,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  tabs: { width: '100%', maxWidth: SIZE.narrowPage, alignSelf: 'center', flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    minHeight: SIZE.control,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.hair,
    borderRadius: RADIUS.control,
  },
  active: { backgroundColor: palette.tinted },
}));
