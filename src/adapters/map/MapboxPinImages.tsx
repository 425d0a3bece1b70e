import { Image, Images } from '@rnmapbox/maps';
import { PixelRatio, Platform, View } from 'react-native';

import type { ColorScheme } from '@/constants/theme';

import { getMarkerColors, PIN_HEIGHT } from './markerAppearance';

const PIN_KINDS = ['pin', 'selectedPin'] as const;

// iOS pads a snapshot to a multiple of 4, so both dimensions already are one.
const PILL_WIDTH = 36;
const PILL_RADIUS = PIN_HEIGHT / 2;

/** The library scales stretch offsets by the screen density on iOS only. */
function convertToImageOffset(offset: number): number {
  return Platform.OS === 'android' ? PixelRatio.getPixelSizeForLayoutSize(offset) : offset;
}

/** Registers a pill that stretches around a price for each pin kind, under the kind's name. */
export function MapboxPinImages({ colorScheme }: { colorScheme: ColorScheme }) {
  const stretchStart = convertToImageOffset(PILL_RADIUS);
  const stretchEnd = convertToImageOffset(PILL_WIDTH - PILL_RADIUS);

  return (
    <Images>
      {PIN_KINDS.map((kind) => {
        const { fill, stroke } = getMarkerColors(kind, colorScheme);
        return (
          <Image key={kind} name={kind} stretchX={[[stretchStart, stretchEnd]]}>
            <View
              collapsable={false}
              style={{
                width: PILL_WIDTH,
                height: PIN_HEIGHT,
                borderRadius: PILL_RADIUS,
                borderWidth: 1,
                borderColor: stroke,
                backgroundColor: fill,
              }}
            />
          </Image>
        );
      })}
    </Images>
  );
}
