import { t } from 'i18next';
import { Alert } from 'react-native';
import type { Question } from './confirm';

export const showDialog = (
  { question, detail, action }: Question,
  onAnswer: (yes: boolean) => void,
): void =>
  Alert.alert(
    question,
    detail,
    [
      { text: t('common.cancel'), style: 'cancel', onPress: () => onAnswer(false) },
      { text: action, style: 'destructive', onPress: () => onAnswer(true) },
    ],
    { onDismiss: () => onAnswer(false) },
  );
