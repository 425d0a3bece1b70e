import { useEffect, useRef, useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';

import { calculateCamera, isSameCamera, type MapInsets, type MapSize } from '@/lib/map/mapGeometry';
import type { MapCamera, MapTarget } from '@/types/geo';

export const CAMERA_DEBOUNCE_MS = 200;

interface MapCameraState {
  size: MapSize;
  /** The camera that shows `target`. */
  targetCamera: MapCamera;
  /** Where the user left the map since the last target, once it came to rest. */
  userCamera: MapCamera | null;
  handleLayout: (event: LayoutChangeEvent) => void;
  handleTouchStart: () => void;
  handleCameraChange: (camera: MapCamera) => void;
}

export function useMapCamera(target: MapTarget, insets: MapInsets): MapCameraState {
  const windowSize = useWindowDimensions();
  const [measuredSize, setMeasuredSize] = useState<MapSize | null>(null);
  const size = measuredSize ?? windowSize;
  const isMeasured = measuredSize !== null;
  const debounceTimeout = useRef<ReturnType<typeof setTimeout>>(undefined);
  const lastTouchedTarget = useRef<MapTarget>(undefined);

  const createState = () => ({
    target,
    isMeasured,
    targetCamera: calculateCamera(target, size, insets),
    userCamera: null as MapCamera | null,
  });
  const [state, setState] = useState(createState);
  // Later changes of size or insets must not undo the user's panning.
  if (state.target !== target || state.isMeasured !== isMeasured) setState(createState());

  useEffect(() => () => clearTimeout(debounceTimeout.current), [target]);

  function handleCameraRest(camera: MapCamera): void {
    setState((current) =>
      isSameCamera(camera, current.userCamera ?? current.targetCamera)
        ? current
        : { ...current, userCamera: camera },
    );
  }

  return {
    size,
    targetCamera: state.targetCamera,
    userCamera: state.userCamera,
    handleLayout: ({ nativeEvent: { layout } }) => {
      // A hidden screen measures as empty.
      if (layout.width > 0 && layout.height > 0) setMeasuredSize(layout);
    },
    handleTouchStart: () => {
      lastTouchedTarget.current = target;
    },
    handleCameraChange: (camera) => {
      // Before a touch, this is the animation to `target`, which can stall or be interrupted.
      if (lastTouchedTarget.current !== target) return;
      clearTimeout(debounceTimeout.current);
      debounceTimeout.current = setTimeout(() => handleCameraRest(camera), CAMERA_DEBOUNCE_MS);
    },
  };
}
