import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import type { TimelineStep } from '@/lib/inspection/inspectionTimeline';

const MARKER_CLASSES = {
  done: 'border-primary bg-primary',
  current: 'border-primary bg-tint',
  upcoming: 'border-border bg-card',
};
const LINE_CLASSES = {
  done: 'bg-primary',
  current: 'bg-primary',
  upcoming: 'bg-border',
  cancelled: 'bg-danger',
};

interface TimelineRailProps {
  state: TimelineStep['state'];
  /** Undefined for the last step. */
  nextState: TimelineStep['state'] | undefined;
}

/** A step's marker, and the line that leads from it to the next step. */
export function TimelineRail({ state, nextState }: TimelineRailProps) {
  if (state === 'cancelled') return <CancellationBranch />;
  return (
    <View aria-hidden className="items-center">
      <View
        className={clsx(
          'size-7 items-center justify-center rounded-full border-2',
          MARKER_CLASSES[state],
        )}
      >
        {state === 'done' && <Icon icon={Check} size={16} strokeWidth={3} color="on-primary" />}
        {state === 'current' && <View className="size-3 rounded-full bg-primary" />}
      </View>
      {nextState && <View className={clsx('w-0.5 flex-1', LINE_CLASSES[nextState])} />}
    </View>
  );
}

function CancellationBranch() {
  return (
    <View aria-hidden className="w-16 items-end">
      <View className="absolute inset-y-0 start-[13px] w-0.5 bg-border" />
      {/* NativeWind compiles border-s-* to a left border, so the start edge is set by style. */}
      <View
        className="absolute end-7 start-[13px] top-0 h-[15px] border-b-2 border-danger"
        style={{ borderStartWidth: 2, borderBottomStartRadius: 14 }}
      />
      <View className="size-7 items-center justify-center rounded-full bg-danger">
        <Icon icon={X} size={16} strokeWidth={3} color="on-primary" />
      </View>
    </View>
  );
}
