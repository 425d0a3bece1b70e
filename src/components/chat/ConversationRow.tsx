import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { CountBadge } from '@/components/ui/CountBadge';
import { Photo } from '@/components/ui/Photo';
import { Text } from '@/components/ui/Text';
import { UserText } from '@/components/ui/UserText';
import { useChatFormatters } from '@/hooks/chat/useChatFormatters';
import { useThreadMessages } from '@/hooks/chat/useMessages';
import { useListingFormatters } from '@/hooks/listing/useListingFormatters';
import { formatMessagePreview } from '@/lib/chat/messageLinks';
import { useChatStore } from '@/store/useChatStore';
import type { Conversation } from '@/types/api';

import { DeliveryMark } from './DeliveryMark';

export function ConversationRow({ conversation }: { conversation: Conversation }) {
  const { id, listing, otherParty, lastMessage, unreadCount } = conversation;
  const { t } = useTranslation();
  const { formatListingTitle } = useListingFormatters();
  const { formatPartyName, formatLastMessageTime } = useChatFormatters();
  const message = useThreadMessages(conversation, lastMessage ? [lastMessage] : []).at(-1);
  const isUnread = unreadCount > 0;
  const isDraftHidden = isUnread || conversation.readOnlyReason !== null;
  const draft = useChatStore(({ drafts }) => (isDraftHidden ? undefined : drafts[id]?.trim()));

  const name = formatPartyName(otherParty);
  const title = formatListingTitle(listing);
  const preview = formatMessagePreview(draft || message?.text || '');
  const time = message && formatLastMessageTime(message.sentAt);
  const unreadLabel = isUnread && t('chat.unreadCount', { count: unreadCount });

  return (
    <Pressable
      role="link"
      aria-label={[name, title, unreadLabel, preview, time].filter(Boolean).join(', ')}
      className="flex-row items-center gap-3 ps-4 active:bg-tint"
      onPress={() => router.navigate(`/conversations/${id}`)}
    >
      <Photo
        url={listing.cover?.thumbUrl}
        blurhash={listing.cover?.blurhash}
        className="size-16 rounded-2xl"
      />
      <View className="min-h-[88px] flex-1 justify-center gap-0.5 border-b border-border py-2.5 pe-4">
        <View className="flex-row items-center gap-2">
          <UserText
            variant="row"
            weight="semibold"
            align="start"
            numberOfLines={1}
            className="flex-1"
          >
            {name}
          </UserText>
          <Text
            variant="caption"
            weight={isUnread ? 'semibold' : 'regular'}
            color={isUnread ? 'primary' : 'muted'}
          >
            {time}
          </Text>
        </View>
        <Text variant="caption" weight="medium" color="primary" numberOfLines={1}>
          {otherParty.id === listing.ownerId ? title : `${t('chat.ownListing')} · ${title}`}
        </Text>
        <View className="flex-row items-center gap-1">
          {draft ? (
            <Text weight="medium" color="danger">
              {t('chat.draft')}
            </Text>
          ) : (
            message?.status && <DeliveryMark status={message.status} />
          )}
          <UserText
            align="start"
            weight={isUnread ? 'medium' : 'regular'}
            color={isUnread ? 'foreground' : 'muted'}
            numberOfLines={1}
            className="flex-1"
          >
            {preview}
          </UserText>
          <CountBadge count={unreadCount} className="ms-2" />
        </View>
      </View>
    </Pressable>
  );
}
