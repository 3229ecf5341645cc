import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZE, SPACE } from '@/constants/measures';
import { paletteStyles } from '@/contexts/palette-context';
import { useNavigator } from '@/hooks/use-navigator';
import { RoundButton } from './button';
import { Inline, Stack } from './stack';
import { StyledText } from './styled-text';
import { ToastLine } from './toast-line';

/** A line that every page shows at its foot, such as the state of sync. */
export const PageStatusContext = createContext<ReactNode>(null);

const LONG_TITLE = 32;

interface Props {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  leave?: 'back' | 'close';
  /** Stays in sight below the content. */
  footer?: ReactNode;
  /** Uses a tablet's whole width. */
  wide?: boolean;
  /** The content is a list or grid that scrolls itself. */
  fixed?: boolean;
  children?: ReactNode;
}

function LeaveButton({ leave }: { leave: 'back' | 'close' }): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  return (
    <RoundButton
      look="outlined"
      icon={leave === 'back' ? 'chevron-back' : 'close'}
      label={t(`common.${leave}`)}
      onPress={navigator.goBack}
    />
  );
}

export function Page({
  title,
  subtitle,
  actions,
  leave,
  footer,
  wide,
  fixed,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const aboveTabs = use(BottomTabBarHeightContext) !== undefined;
  const column = [styles.column, { maxWidth: wide ? SIZE.widePage : SIZE.narrowPage }];
  const safeArea = {
    paddingTop: insets.top,
    paddingBottom: aboveTabs ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  const header = (
    <Inline gap="medium" style={styles.header}>
      {leave && <LeaveButton leave={leave} />}
      <Stack fill gap="hair">
        <StyledText
          role="heading"
          size={title.length > LONG_TITLE ? 'title' : leave ? 'section' : 'screen'}
          maxFontSizeMultiplier={leave ? 1.4 : 1.15}
        >
          {title}
        </StyledText>
        {subtitle && <StyledText tone="quiet">{subtitle}</StyledText>}
      </Stack>
      {actions && <Inline>{actions}</Inline>}
    </Inline>
  );
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <View style={[styles.fill, safeArea]}>
        <View style={column}>{header}</View>
        {fixed ? (
          <View style={[column, styles.fill]}>{children}</View>
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" tabIndex={0}>
            <Stack gap="section" style={[column, styles.content]}>
              {children}
            </Stack>
          </ScrollView>
        )}
        <View style={column}>
          <ToastLine />
          {use(PageStatusContext)}
          {footer && <Stack style={styles.footer}>{footer}</Stack>}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = paletteStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center', paddingHorizontal: SPACE.edge },
  header: { paddingTop: SPACE.card, paddingBottom: SPACE.medium },
  content: { paddingTop: SPACE.tight, paddingBottom: SPACE.section },
  footer: { paddingTop: SPACE.tight, paddingBottom: SPACE.small },
}));
