import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { Icon } from './Icon';
import { type Tone, TONES } from './tones';

export function IconTile({ icon, tone = 'primary' }: { icon: LucideIcon; tone?: Tone }) {
  return (
    <View className={clsx('size-10 items-center justify-center rounded-xl', TONES[tone].className)}>
      <Icon icon={icon} color={TONES[tone].color} />
    </View>
  );
}
