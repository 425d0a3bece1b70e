import { clsx } from 'clsx';
import { Image, type ImageProps } from 'expo-image';
import ImageIcon from 'lucide-react-native/icons/image';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';

const FADE_DURATION_MS = 200;

interface PhotoProps extends Pick<ImageProps, 'contentFit' | 'priority' | 'alt'> {
  url: string | null | undefined;
  blurhash?: string | null;
  className?: string;
}

/** An image that fades in from its blurhash. `className` gives it a size. */
export function Photo({ url, blurhash, className, contentFit = 'cover', ...props }: PhotoProps) {
  return (
    <View
      className={clsx(
        'items-center justify-center overflow-hidden',
        url ? 'bg-field/0' : 'bg-field',
        className,
      )}
    >
      {url ? (
        <Image
          source={url}
          recyclingKey={url}
          placeholder={blurhash ? { blurhash } : undefined}
          placeholderContentFit={contentFit}
          contentFit={contentFit}
          transition={FADE_DURATION_MS}
          style={StyleSheet.absoluteFill}
          {...props}
        />
      ) : (
        <Icon icon={ImageIcon} color="muted" />
      )}
    </View>
  );
}
