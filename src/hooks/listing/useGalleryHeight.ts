import { useWindowDimensions } from 'react-native';

export function useGalleryHeight(): number {
  return Math.round(useWindowDimensions().height / 2);
}
