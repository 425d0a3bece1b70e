import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import type { ThemeColor } from '@/constants/theme';
import type { DeliveryStatus } from '@/lib/chat/threadMessages';

const MARKS = {
  sending: { icon: Clock, size: 12, color: 'muted' },
  failed: { icon: CircleAlert, size: 15, color: 'danger' },
  sent: { icon: Check, size: 15, color: 'muted' },
  read: { icon: CheckCheck, size: 16, color: 'primary' },
} as const;

export function DeliveryMark({ status, color }: { status: DeliveryStatus; color?: ThemeColor }) {
  const mark = MARKS[status];

  // The fixed size keeps a bubble from resizing when its status changes.
  return (
    <View className="size-4 items-center justify-center">
      <Icon {...mark} color={color ?? mark.color} />
    </View>
  );
}
