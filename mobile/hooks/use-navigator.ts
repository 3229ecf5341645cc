import { useNavigation } from '@react-navigation/native';
import type { Navigator } from '@/constants/routes';

export const useNavigator = (): Navigator => useNavigation<Navigator>();
