import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { FLOATING_SHADOW } from '@/constants/theme';

import { Button, type ButtonProps } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

export interface EmptyStateProps extends PropsWithChildren {
  icon: LucideIcon;
  title: string;
  hint: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, hint, action, children }: EmptyStateProps) {
  return (
    <View className="grow items-center justify-center px-8 py-8">
      <View className="size-24 items-center justify-center rounded-full bg-primary/10">
        <View
          className="size-16 items-center justify-center rounded-full bg-card"
          style={FLOATING_SHADOW}
        >
          <Icon icon={icon} size={28} color="primary" />
        </View>
      </View>
      <Text role="heading" variant="section" align="center" className="mt-5">
        {title}
      </Text>
      <Text color="muted" align="center" className="mt-1.5 max-w-80">
        {hint}
      </Text>
      {action && <Button className="mt-6 min-w-48" {...action} />}
      {children}
    </View>
  );
}
