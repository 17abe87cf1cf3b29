import { useWindowDimensions } from 'react-native';
import { breakpoints } from '@/theme';

/** `wide` has top links and dialogs; `split` has room for a detail pane. */
export function useBreakpoint() {
  const { width } = useWindowDimensions();
  const wide = width >= breakpoints.wide;
  return { width, wide, split: width >= breakpoints.split, gutter: wide ? 40 : 20 };
}
