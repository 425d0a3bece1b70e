import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Photo } from '@/components/ui/Photo';
import { Text } from '@/components/ui/Text';
import { useInspectionFormatters } from '@/hooks/inspection/useInspectionFormatters';
import { useListingFormatters } from '@/hooks/listing/useListingFormatters';
import type { InspectionRequest } from '@/types/api';

interface InspectionCardProps {
  inspection: InspectionRequest;
  footer: ReactNode;
  onPress: () => void;
}

export function InspectionCard({ inspection, footer, onPress }: InspectionCardProps) {
  const { formatListingTitle } = useListingFormatters();
  const { formatAppointment, formatPreference } = useInspectionFormatters();
  const { listing, confirmedAt } = inspection;

  return (
    <Pressable role="link" className="active:opacity-70" onPress={onPress}>
      <Card>
        <View className="flex-row items-center gap-3">
          <Photo
            url={listing.cover?.thumbUrl}
            blurhash={listing.cover?.blurhash}
            className="size-14 rounded-xl"
          />
          <View className="flex-1 gap-0.5">
            <Text variant="row" weight="semibold" numberOfLines={2}>
              {formatListingTitle(listing)}
            </Text>
            <View className="flex-row items-center gap-1.5">
              <Icon icon={CalendarDays} size={14} color="muted" />
              <Text variant="chip" weight="regular" color="muted" className="flex-1">
                {confirmedAt ? formatAppointment(confirmedAt) : formatPreference(inspection)}
              </Text>
            </View>
          </View>
        </View>
        <View className="flex-row items-center justify-between gap-2 border-t border-border pt-3">
          {footer}
        </View>
      </Card>
    </Pressable>
  );
}
