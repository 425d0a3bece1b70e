const MAX_SCALE = 4;

interface Point {
  x: number;
  y: number;
}

interface Size {
  width: number;
  height: number;
}

/** A translation from the centre of the frame, and a scale around the photo's own centre. */
type Zoom = Record<'x' | 'y' | 'scale', number>;

export const NO_ZOOM: Zoom = { x: 0, y: 0, scale: 1 };

/** Changes the scale, and keeps the part of the photo under `focalPoint` in position. */
export function scaleZoom(zoom: Zoom, factor: number, focalPoint: Point, frame: Size): Zoom {
  'worklet';
  const scale = Math.min(Math.max(zoom.scale * factor, 1), MAX_SCALE);
  const focalX = focalPoint.x - frame.width / 2;
  const focalY = focalPoint.y - frame.height / 2;
  return {
    x: focalX - ((focalX - zoom.x) * scale) / zoom.scale,
    y: focalY - ((focalY - zoom.y) * scale) / zoom.scale,
    scale,
  };
}

function clampOffset(offset: number, overflow: number): number {
  'worklet';
  return overflow > 0 ? Math.min(Math.max(offset, -overflow / 2), overflow / 2) : 0;
}

/** Stops a contained photo of `aspectRatio` at the edges of `frame`, or centres it where it fits. */
export function clampZoom({ x, y, scale }: Zoom, aspectRatio: number, frame: Size): Zoom {
  'worklet';
  const width = Math.min(frame.width, frame.height * aspectRatio) * scale;
  return {
    x: clampOffset(x, width - frame.width),
    y: clampOffset(y, width / aspectRatio - frame.height),
    scale,
  };
}
