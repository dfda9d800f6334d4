import { useWindowDimensions } from 'react-native';
import { sizes } from './metrics';

/** True when a narrow window or a large font scale leaves no room for side-by-side text. */
export function useIsCompactLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < sizes.compactLayoutWidth;
}
