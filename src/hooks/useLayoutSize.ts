import { useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';

interface Size {
  width: number;
  height: number;
}

/** The size of the view that receives `onLayout`. The window's size is the initial estimate. */
export function useLayoutSize(): { size: Size; onLayout: (event: LayoutChangeEvent) => void } {
  const [size, setSize] = useState<Size>(useWindowDimensions());

  function onLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    if (width !== size.width || height !== size.height) setSize({ width, height });
  }

  return { size, onLayout };
}
