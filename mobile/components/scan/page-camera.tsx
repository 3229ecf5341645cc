import { CameraView } from 'expo-camera';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Stack } from '@/components/ui/stack';
import { RADIUS, SPACE } from '@/constants/measures';

interface Props {
  onPhoto: (uri: string) => void;
  onFailure: () => void;
  onCancel: () => void;
}

export function PageCamera({ onPhoto, onFailure, onCancel }: Props): ReactNode {
  const { t } = useTranslation();
  const camera = useRef<CameraView>(null);
  const [ready, setReady] = useState(false);
  const shoot = (): void => {
    setReady(false);
    camera.current?.takePictureAsync().then(({ uri }) => onPhoto(uri), onFailure);
  };
  return (
    <Stack style={styles.frame}>
      <View style={styles.finder}>
        <CameraView
          ref={camera}
          style={styles.fill}
          onCameraReady={() => setReady(true)}
          onMountError={onFailure}
        />
      </View>
      <Button
        look="filled"
        icon="camera"
        label={t('scan.shoot')}
        disabled={!ready}
        onPress={shoot}
      />
      <Button look="plain" label={t('common.cancel')} onPress={onCancel} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, paddingBottom: SPACE.small },
  finder: { flex: 1, overflow: 'hidden', borderRadius: RADIUS.card },
  fill: { flex: 1 },
});
