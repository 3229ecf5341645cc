import { t } from 'i18next';
import { Alert } from 'react-native';

export const confirmLoss = (question: string, detail: string, action: string): Promise<boolean> =>
  new Promise((resolve) =>
    Alert.alert(
      question,
      detail,
      [
        { text: t('common.cancel'), style: 'cancel', onPress: () => resolve(false) },
        { text: action, style: 'destructive', onPress: () => resolve(true) },
      ],
      { onDismiss: () => resolve(false) },
    ),
  );
