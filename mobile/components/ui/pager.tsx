import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RoundButton } from './button';
import { Inline } from './stack';
import { StyledText } from './styled-text';

interface Props {
  title: string;
  unit: 'week' | 'month';
  onTurn: (direction: -1 | 1) => void;
}

export function Pager({ title, unit, onTurn }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Inline gap="hair">
      <RoundButton
        repeatable
        icon="chevron-back"
        label={t(`calendar.previous.${unit}`)}
        onPress={() => onTurn(-1)}
      />
      <StyledText size="title" style={{ flex: 1, textAlign: 'center' }}>
        {title}
      </StyledText>
      <RoundButton
        repeatable
        icon="chevron-forward"
        label={t(`calendar.next.${unit}`)}
        onPress={() => onTurn(1)}
      />
    </Inline>
  );
}
