import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SIZE, SPACE } from '@/constants/measures';
import { paletteStyles } from '@/contexts/palette-context';
import { StyledText } from './styled-text';
import { Tappable } from './tappable';

interface Props {
  color: string;
  title: string;
  /** Joined into one quiet line. */
  details: readonly (string | false | undefined)[];
  /** An amber line under the details. */
  caution?: string;
  done?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
}

/** A list row with a subject's colour down its left edge. */
export function RailRow({
  color,
  title,
  details,
  caution,
  done,
  leading,
  trailing,
  onPress,
}: Props): ReactNode {
  const styles = useStyles();
  const detail = details.filter(Boolean).join(' · ');
  const bodyStyle = [styles.body, !leading && styles.inset];
  const body = (
    <>
      <StyledText size="strong" tone={done ? 'quiet' : 'ink'} style={done && styles.done}>
        {title}
      </StyledText>
      <StyledText size="detail" tone="quiet">
        {detail}
      </StyledText>
      {caution && (
        <StyledText size="detail" tone="amber">
          {caution}
        </StyledText>
      )}
    </>
  );
  return (
    <View style={styles.row}>
      <View style={[styles.rail, { backgroundColor: color }]} />
      {leading}
      {onPress ? (
        <Tappable
          label={[title, detail, caution].filter(Boolean).join(', ')}
          onPress={onPress}
          style={bodyStyle}
        >
          {body}
        </Tappable>
      ) : (
        <View style={bodyStyle}>{body}</View>
      )}
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  row: {
    minHeight: SIZE.row,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: RADIUS.control,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: palette.line,
    backgroundColor: palette.card,
    boxShadow: palette.shadow,
  },
  rail: { width: 4 },
  body: {
    flex: 1,
    minWidth: 0,
    justifyContent: 'center',
    gap: SPACE.hair,
    paddingVertical: SPACE.small,
    paddingRight: SPACE.small,
  },
  inset: { paddingLeft: SPACE.medium },
  trailing: { justifyContent: 'center', paddingRight: SPACE.small },
  done: { textDecorationLine: 'line-through' },
}));
