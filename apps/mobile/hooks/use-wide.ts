import { useWindowDimensions } from 'react-native';

import { SIZE } from '@/constants/sizes';

export function useWide(): boolean {
  return useWindowDimensions().width >= SIZE.wide;
}
