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
    // A detached screen can report an empty layout.
    if (height > 0 && (width !== size.width || height !== size.height)) setSize({ width, height });
  }

  return { size, onLayout };
}
