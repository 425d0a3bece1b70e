import type { MapCamera } from '@/types/geo';

/** The whole of Riyadh. */
export const DEFAULT_MAP_CAMERA: MapCamera = { center: { lat: 24.74, lng: 46.7 }, zoom: 10 };
