import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RoundButton } from '@/components/ui/button';
import { useNavigator } from '@/hooks/use-navigator';
import { useRoomFor } from '@/hooks/use-room-for';

export function AddAssignmentButton(): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const hasRoomFor = useRoomFor();
  return (
    <RoundButton
      look="filled"
      icon="add"
      label={t('assignment.add')}
      onPress={() => hasRoomFor(1) && navigator.navigate('AssignmentEditor')}
    />
  );
}
