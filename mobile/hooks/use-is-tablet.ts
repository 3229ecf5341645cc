import { useWindowDimensions } from 'react-native';
import { SIZE } from '@/constants/measures';

export const useIsTablet = (): boolean => useWindowDimensions().width >= SIZE.tablet;
