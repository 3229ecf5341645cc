import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SIZE, SPACE } from '@/constants/measures';
import { paletteStyles } from '@/contexts/palette-context';
import { Card } from './card';
import { Glyph, type GlyphName } from './glyph';
import { Stack } from './stack';
import { StyledText } from './styled-text';
import { Tappable } from './tappable';

export function MenuGroup({ title, children }: { title?: string; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <Stack>
      {title && (
        <StyledText role="heading" size="overline" tone="quiet">
          {title}
        </StyledText>
      )}
      <Card flush>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Stack>
  );
}

interface RowProps {
  icon?: GlyphName;
  label: string;
  value?: string;
  trailing?: ReactNode;
  onPress?: () => void;
}

export function MenuRow({ icon, label, value, trailing, onPress }: RowProps): ReactNode {
  const styles = useStyles();
  const content = (
    <>
      {icon && (
        <View style={styles.tile}>
          <Glyph name={icon} size={18} />
        </View>
      )}
      <Stack fill gap="hair">
        <StyledText size="strong">{label}</StyledText>
        {value ? (
          <StyledText size="detail" tone="quiet">
            {value}
          </StyledText>
        ) : null}
      </Stack>
      {trailing ?? (onPress && <Glyph name="chevron-forward" size={17} tone="quiet" />)}
    </>
  );
  return onPress ? (
    <Tappable label={value ? `${label}, ${value}` : label} onPress={onPress} style={styles.row}>
      {content}
    </Tappable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const useStyles = paletteStyles((palette) => ({
  row: {
    minHeight: SIZE.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.medium,
    paddingHorizontal: SPACE.medium,
    paddingVertical: SPACE.small,
  },
  tile: {
    width: 34,
    height: 34,
    borderRadius: RADIUS.control,
    backgroundColor: palette.tinted,
    alignItems: 'center',
    justifyContent: 'center',
  },
  divider: { height: StyleSheet.hairlineWidth, backgroundColor: palette.line },
}));
