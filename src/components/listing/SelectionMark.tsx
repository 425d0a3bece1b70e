import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';

export function SelectionMark({ isSelected }: { isSelected: boolean }) {
  return (
    <View
      className={clsx(
        'absolute end-3 top-3 size-8 items-center justify-center rounded-full border-2 border-white',
        isSelected ? 'bg-primary' : 'bg-black/45',
      )}
    >
      {isSelected && <Icon icon={Check} size={18} color="on-primary" strokeWidth={3} />}
    </View>
  );
}
