import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import Inbox from 'lucide-react-native/icons/inbox';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';

import { InspectionCard } from '@/components/inspection/InspectionCard';
import { InspectionListSkeleton } from '@/components/inspection/InspectionSkeleton';
import { Badge } from '@/components/ui/Badge';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { PagedCardList } from '@/components/ui/PagedCardList';
import { Text } from '@/components/ui/Text';
import { UserText } from '@/components/ui/UserText';
import { useInspectionQueue } from '@/hooks/inspection/useInspections';
import { useFormatters } from '@/hooks/useFormatters';
import { getDisplayName } from '@/lib/displayName';
import { isOverdue } from '@/lib/inspection/inspectionSchedule';
import type { InspectionRequest, InspectionStatus } from '@/types/api';

export function InspectionQueue({ status }: { status: InspectionStatus }) {
  const { t } = useTranslation();
  const query = useInspectionQueue(status);
  return (
    <PagedCardList
      query={query}
      skeleton={<InspectionListSkeleton />}
      emptyState={
        <EmptyState
          icon={Inbox}
          title={t('inspection.desk.emptyTitle')}
          hint={t('inspection.desk.emptyHint')}
        />
      }
      renderItem={({ item }) => (
        <InspectionCard
          inspection={item}
          footer={<QueueCardFooter inspection={item} />}
          onPress={() => router.navigate(`/desk/${item.id}`)}
        />
      )}
    />
  );
}

function QueueCardFooter({ inspection }: { inspection: InspectionRequest }) {
  const { t } = useTranslation();
  const { formatTimeAgo } = useFormatters();
  return (
    <>
      <Icon icon={UserRound} size={16} color="muted" />
      <UserText variant="chip" align="start" numberOfLines={1} className="flex-1">
        {getDisplayName(inspection.requester)}
      </UserText>
      {isOverdue(inspection) ? (
        <Badge tone="danger" icon={Clock} label={t('inspection.desk.overdue')} />
      ) : (
        <Text variant="caption" color="muted">
          {formatTimeAgo(inspection.updatedAt)}
        </Text>
      )}
    </>
  );
}
