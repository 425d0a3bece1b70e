import { clsx } from 'clsx';
import { View } from 'react-native';

import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'icon' | 'label' | 'hint'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The switch is drawn here because the platform's follows the system's direction, not the app's. */
export function SwitchRow({ isOn, onChange, ...props }: SwitchRowProps) {
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View
          className={clsx(
            'w-12 rounded-full p-0.5',
            isOn ? 'items-end bg-primary' : 'items-start bg-outline/60',
          )}
        >
          <View className="size-6 rounded-full bg-white" />
        </View>
      }
      {...props}
    />
  );
}
