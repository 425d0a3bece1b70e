import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListingSummaryRow } from '@/components/listing/ListingSummaryRow';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { UserText } from '@/components/ui/UserText';
import { useListingFormatters } from '@/hooks/listing/useListingFormatters';
import { getDisplayName } from '@/lib/displayName';
import { openDialer, openInMaps } from '@/lib/externalApps';
import type { InspectionRequest } from '@/types/api';

/** Where the visit is and whom it is for, with the way to reach each. */
export function RequestOverviewCard({ inspection }: { inspection: InspectionRequest }) {
  const { t } = useTranslation();
  const { formatListingTitle } = useListingFormatters();
  const { listing, requester, contactPhone } = inspection;
  return (
    <Card>
      <ListingSummaryRow listing={listing} />
      <Button
        variant="secondary"
        size="medium"
        icon={Navigation}
        label={t('listing.actions.openInMaps')}
        onPress={() => openInMaps(listing, formatListingTitle(listing))}
      />
      <View className="flex-row items-center gap-3 border-t border-border pt-3">
        <Avatar name={requester.displayName} />
        <View accessible className="flex-1">
          <Text variant="caption" color="muted">
            {t('inspection.desk.requester')}
          </Text>
          <UserText variant="row" weight="semibold" align="start" numberOfLines={2}>
            {getDisplayName(requester)}
          </UserText>
        </View>
        {contactPhone ? (
          <IconButton
            variant="tint"
            icon={Phone}
            label={t('inspection.desk.call')}
            onPress={() => openDialer(contactPhone)}
          />
        ) : null}
      </View>
    </Card>
  );
}
