import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CenteredIndicator } from '@/components/playback/CenteredIndicator';
import { Icon } from '@/components/ui/Icon';
import type { Listing } from '@/types/api';

import { Gallery } from './Gallery';
import { TapLayer } from './TapLayer';
import { ZoomablePhoto } from './ZoomablePhoto';

interface FullScreenGalleryProps {
  listing: Listing;
  initialMediaId?: string;
}

export function FullScreenGallery({ listing, initialMediaId }: FullScreenGalleryProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [isPaused, setIsPaused] = useState(false);

  return (
    <View className="flex-1" style={{ marginBottom: insets.bottom }}>
      <Gallery
        listing={listing}
        initialMediaId={initialMediaId}
        videoFit="contain"
        isPaused={isPaused}
        renderPhoto={(photo) => <ZoomablePhoto photo={photo} />}
        renderVideoOverlay={() => (
          <>
            <TapLayer
              label={t(isPaused ? 'details.gallery.play' : 'details.gallery.pause')}
              onTap={() => setIsPaused(!isPaused)}
            />
            {isPaused && (
              <CenteredIndicator>
                <Icon icon={Play} size={26} color="on-navy" isFilled />
              </CenteredIndicator>
            )}
          </>
        )}
      />
    </View>
  );
}
