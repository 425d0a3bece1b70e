import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { toggleSound, usePlaybackStore } from '@/store/usePlaybackStore';

export function SoundButton() {
  const { t } = useTranslation();
  const isMuted = usePlaybackStore((playback) => playback.isMuted);

  return (
    <IconButton
      variant="overlay"
      icon={isMuted ? VolumeX : Volume2}
      label={t(isMuted ? 'feed.video.unmute' : 'feed.video.mute')}
      onPress={toggleSound}
    />
  );
}
