import { clsx } from 'clsx';
import { router } from 'expo-router';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { PagedCardList } from '@/components/ui/PagedCardList';
import { INSPECTION_STEPS } from '@/constants/inspection';
import { useOwnInspections } from '@/hooks/inspection/useInspections';
import { openTab } from '@/lib/navigation';
import type { InspectionStatus } from '@/types/api';

import { InspectionCard } from './InspectionCard';
import { InspectionListSkeleton } from './InspectionSkeleton';
import { InspectionStatusBadge } from './InspectionStatusBadge';

export function OwnInspectionList() {
  const { t } = useTranslation();
  const query = useOwnInspections();
  return (
    <PagedCardList
      query={query}
      skeleton={<InspectionListSkeleton />}
      emptyState={
        <EmptyState
          icon={ClipboardCheck}
          title={t('inspection.list.emptyTitle')}
          hint={t('inspection.list.emptyHint')}
          action={{ label: t('inspection.list.browse'), onPress: () => openTab('/') }}
        />
      }
      renderItem={({ item }) => (
        <InspectionCard
          inspection={item}
          onPress={() => router.navigate(`/inspections/${item.id}`)}
          footer={
            <>
              <InspectionStatusBadge inspection={item} />
              {item.status !== 'cancelled' && <StepSegments status={item.status} />}
            </>
          }
        />
      )}
    />
  );
}

function StepSegments({ status }: { status: InspectionStatus }) {
  const currentIndex = INSPECTION_STEPS.indexOf(status);
  const reachedClassName = status === 'report_ready' ? 'bg-success' : 'bg-primary';
  return (
    <View aria-hidden className="w-28 shrink flex-row gap-1">
      {INSPECTION_STEPS.map((step, index) => (
        <View
          key={step}
          className={clsx(
            'h-1.5 flex-1 rounded-full',
            index <= currentIndex ? reachedClassName : 'bg-border',
          )}
        />
      ))}
    </View>
  );
}
