import { type ComponentType, createContext, createElement, type ReactNode, use } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { usePalette } from '@/contexts/palette-context';
import type { FieldProps } from '@/hooks/use-form';
import { useControlStyles } from './control-styles';
import { Labelled, type LabelledProps } from './labelled';

/** A sheet swaps in its own input, which keeps the sheet clear of the keyboard. */
export const InputContext = createContext<ComponentType<TextInputProps>>(TextInput);

type Props = FieldProps<string> & LabelledProps & Omit<TextInputProps, 'value' | 'onChange'>;

export function TextField({ label, quietLabel, hint, error, onChange, ...rest }: Props): ReactNode {
  const styles = useControlStyles();
  const palette = usePalette();
  return (
    <Labelled {...{ label, quietLabel, hint, error }}>
      {createElement(use(InputContext), {
        ...rest,
        'aria-label': label,
        onChangeText: onChange,
        placeholderTextColor: palette.quiet,
        style: [styles.box, styles.text, !!error && styles.wrong],
      })}
    </Labelled>
  );
}
