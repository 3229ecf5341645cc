import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';
import { RoundButton } from '@/components/ui/button';
import { Inline, Stack } from '@/components/ui/stack';
import { RADIUS } from '@/constants/measures';
import { paletteStyles } from '@/contexts/palette-context';

interface Props {
  pages: readonly string[];
  unreadable: string | undefined;
  onRemove: (uri: string) => void;
}

export function PageThumbnails({ pages, unreadable, onRemove }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Inline wrap>
      {pages.map((uri, index) => (
        <Stack key={uri} gap="hair" style={styles.page}>
          <Image
            source={{ uri }}
            accessibilityLabel={t(uri === unreadable ? 'scan.unreadablePage' : 'scan.page', {
              number: index + 1,
            })}
            style={[styles.photo, uri === unreadable && styles.unreadable]}
          />
          <RoundButton
            icon="trash-outline"
            label={t('scan.removePage', { number: index + 1 })}
            onPress={() => onRemove(uri)}
          />
        </Stack>
      ))}
    </Inline>
  );
}

const useStyles = paletteStyles((palette) => ({
  page: { alignItems: 'center' },
  photo: {
    width: 96,
    height: 128,
    borderRadius: RADIUS.block,
    borderWidth: 1,
    borderColor: palette.line,
  },
  unreadable: { borderWidth: 4, borderColor: palette.amber },
}));
