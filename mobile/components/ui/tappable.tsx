import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  /** Required, so that no control is without a name for screen readers. */
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Tappable({ label, role = 'button', style, onPress, ...rest }: Props): ReactNode {
  return (
    <Pressable
      {...rest}
      role={role}
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed, rest.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 }, disabled: { opacity: 0.45 } });
