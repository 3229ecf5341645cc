import type { ReactNode } from 'react';
import { RADIUS, SIZE, SPACE } from '@/constants/measures';
import { paletteStyles } from '@/contexts/palette-context';
import type { FieldProps } from '@/hooks/use-form';
import { ColorDot } from './color-dot';
import { Labelled, type LabelledProps } from './labelled';
import { Inline } from './stack';
import { StyledText } from './styled-text';
import { Tappable } from './tappable';

export interface Choice<Value> {
  value: Value;
  label: string;
  spoken?: string;
  color?: string;
}

interface ChipProps extends Omit<Choice<unknown>, 'value'> {
  role: 'radio' | 'checkbox' | 'button';
  chosen?: boolean;
  /** Shares its row evenly, so that seven fit on a phone. */
  even?: boolean;
  onPress: () => void;
}

export function Chip({ label, spoken, color, role, chosen, even, onPress }: ChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Tappable
      role={role}
      aria-checked={chosen}
      label={spoken ?? label}
      onPress={onPress}
      style={[styles.chip, even && styles.even, chosen && styles.chosen]}
    >
      {color && <ColorDot color={color} />}
      <StyledText
        size={chosen ? 'strong' : 'body'}
        tone={role === 'button' ? 'accent' : 'ink'}
        style={styles.label}
      >
        {label}
      </StyledText>
    </Tappable>
  );
}

type GroupProps<Value> = LabelledProps & {
  choices: readonly Choice<Value>[];
  children?: ReactNode;
};

export function PickOne<Value>({
  choices,
  value,
  onChange,
  children,
  ...labelled
}: GroupProps<Value> & FieldProps<Value>): ReactNode {
  return (
    <Labelled {...labelled}>
      <Inline wrap role="radiogroup" aria-label={labelled.label}>
        {choices.map((choice) => (
          <Chip
            key={String(choice.value)}
            {...choice}
            role="radio"
            chosen={choice.value === value}
            onPress={() => onChange(choice.value)}
          />
        ))}
        {children}
      </Inline>
    </Labelled>
  );
}

export function PickMany<Value>({
  choices,
  value,
  onChange,
  even,
  ...labelled
}: GroupProps<Value> & FieldProps<Value[]> & Pick<ChipProps, 'even'>): ReactNode {
  const toggle = (item: Value): void =>
    onChange(value.includes(item) ? value.filter((other) => other !== item) : [...value, item]);
  return (
    <Labelled {...labelled}>
      <Inline wrap gap={even ? 'hair' : 'small'} role="group" aria-label={labelled.label}>
        {choices.map((choice) => (
          <Chip
            key={String(choice.value)}
            {...choice}
            even={even}
            role="checkbox"
            chosen={value.includes(choice.value)}
            onPress={() => toggle(choice.value)}
          />
        ))}
      </Inline>
    </Labelled>
  );
}

const useStyles = paletteStyles((palette) => ({
  chip: {
    minHeight: SIZE.touch,
    minWidth: SIZE.touch,
    maxWidth: '100%',
    paddingHorizontal: SPACE.medium,
    paddingVertical: SPACE.tight,
    borderRadius: RADIUS.round,
    borderWidth: 1.5,
    borderColor: palette.line,
    backgroundColor: palette.card,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.small,
  },
  chosen: { borderColor: palette.accent, backgroundColor: palette.tinted },
  even: { flexGrow: 1, paddingHorizontal: SPACE.hair },
  label: { flexShrink: 1 },
}));
