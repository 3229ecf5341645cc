import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { isSecondTap } from '@/lib/platform/double-tap';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  /** Required, so that no control is without a name for screen readers. */
  label: string;
  onPress: () => void;
  /** Quick taps each count, as on a pager's arrows. Elsewhere a double tap is one. */
  repeatable?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Tappable({
  label,
  role = 'button',
  style,
  onPress,
  repeatable,
  ...rest
}: Props): ReactNode {
  return (
    <Pressable
      {...rest}
      role={role}
      aria-label={label}
      onPress={(event) => (repeatable || !isSecondTap(event)) && onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed, rest.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 }, disabled: { opacity: 0.45 } });
