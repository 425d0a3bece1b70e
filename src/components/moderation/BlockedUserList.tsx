import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedCardList } from '@/components/ui/PagedCardList';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useBlocks } from '@/hooks/moderation/useBlocks';

import { BlockedUserCard } from './BlockedUserCard';

const SKELETON = (
  <Skeleton repeatCount={4} className="gap-3 p-4">
    <Card className="flex-row items-center">
      <SkeletonBlock className="size-11 rounded-full" />
      <View className="flex-1 gap-2">
        <SkeletonBlock className="h-4 w-3/5 rounded-md" />
        <SkeletonBlock className="h-3 w-4/5 rounded-md" />
      </View>
      <SkeletonBlock className="h-9 w-20 rounded-full" />
    </Card>
  </Skeleton>
);

export function BlockedUserList() {
  const { t } = useTranslation();
  const query = useBlocks();

  return (
    <PagedCardList
      query={query}
      skeleton={SKELETON}
      emptyState={
        <EmptyState
          icon={Ban}
          title={t('moderation.blockedUsers.empty.title')}
          hint={t('moderation.blockedUsers.empty.hint')}
        />
      }
      ListHeaderComponent={
        <Text color="muted" className="px-1 pb-3">
          {t('moderation.blockedUsers.hint')}
        </Text>
      }
      renderItem={({ item }) => <BlockedUserCard block={item} />}
    />
  );
}
