import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { useConversations } from '@/hooks/chat/useConversations';
import { useThemeColors } from '@/hooks/useThemeColors';
import { openTab } from '@/lib/navigation';

import { ConversationRow } from './ConversationRow';

function ConversationListSkeleton() {
  return (
    <Skeleton repeatCount={8}>
      <View className="flex-row items-center gap-3 px-4 py-3">
        <SkeletonBlock className="size-16 rounded-2xl" />
        <View className="flex-1 gap-2.5">
          <SkeletonBlock className="h-3.5 w-2/5 rounded-full" />
          <SkeletonBlock className="h-2.5 w-1/2 rounded-full" />
          <SkeletonBlock className="h-3 w-5/6 rounded-full" />
        </View>
      </View>
    </Skeleton>
  );
}

export function ConversationList() {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const query = useConversations();

  return (
    <PagedList
      query={query}
      style={{ backgroundColor: colors.card }}
      renderItem={({ item }) => <ConversationRow conversation={item} />}
      skeleton={<ConversationListSkeleton />}
      emptyState={
        <EmptyState
          icon={MessagesSquare}
          title={t('chat.empty.title')}
          hint={t('chat.empty.hint')}
          action={{ label: t('chat.empty.action'), onPress: () => openTab('/') }}
        />
      }
    />
  );
}
