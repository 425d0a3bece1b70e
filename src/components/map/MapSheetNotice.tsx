import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';

interface MapSheetNoticeProps {
  icon: LucideIcon;
  title: string;
  hint: string;
  action: ButtonProps;
  secondaryAction?: ButtonProps;
}

/** An empty or error state that is short enough for its actions to fit a collapsed sheet. */
export function MapSheetNotice({
  icon,
  title,
  hint,
  action,
  secondaryAction,
}: MapSheetNoticeProps) {
  return (
    <BottomSheetScrollView>
      <View className="gap-4 px-4 pb-4 pt-2">
        <View className="flex-row gap-3">
          <IconTile icon={icon} />
          <View className="flex-1 gap-0.5">
            <Text role="heading" variant="row" weight="bold">
              {title}
            </Text>
            <Text color="muted">{hint}</Text>
          </View>
        </View>
        <View className="flex-row gap-3">
          <Button size="medium" className="flex-1" {...action} />
          {secondaryAction && (
            <Button size="medium" variant="secondary" className="flex-1" {...secondaryAction} />
          )}
        </View>
      </View>
    </BottomSheetScrollView>
  );
}
