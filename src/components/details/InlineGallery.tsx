import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { MediaStill } from '@/components/playback/MediaStill';
import { ThemeView } from '@/components/ui/ThemeView';
import type { Listing, Media } from '@/types/api';

import { Gallery } from './Gallery';
import { TapLayer } from './TapLayer';

interface InlineGalleryProps {
  listing: Listing;
  height: number;
  isPaused: boolean;
}

export function InlineGallery({ listing, height, isPaused }: InlineGalleryProps) {
  const { t } = useTranslation();

  const renderTapLayer = (media: Media) => (
    <TapLayer
      label={t('details.gallery.open')}
      onTap={() => router.navigate(`/listings/${listing.id}/gallery?mediaId=${media.id}`)}
    />
  );

  return (
    <ThemeView colorScheme="dark" className="bg-navy" style={{ height }}>
      <Gallery
        listing={listing}
        videoFit="cover"
        isPaused={isPaused}
        renderVideoOverlay={renderTapLayer}
        renderPhoto={(photo) => (
          <>
            <MediaStill media={photo} contentFit="cover" />
            {renderTapLayer(photo)}
          </>
        )}
      />
    </ThemeView>
  );
}
