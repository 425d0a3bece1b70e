import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';

import { ListingSummaryRow } from '@/components/listing/ListingSummaryRow';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useChatFormatters } from '@/hooks/chat/useChatFormatters';
import { useConversation } from '@/hooks/chat/useConversations';
import { useScreenBottom } from '@/hooks/useScreenBottom';
import type { ListingSummary } from '@/types/api';

import { ThreadActions } from './ThreadActions';
import { ThreadBody } from './ThreadBody';
import { ThreadSkeleton } from './ThreadSkeleton';

/** In a shorter window, the listing and the keyboard together leave no room for messages. */
const MIN_TALL_WINDOW_HEIGHT = 700;

function PinnedListing({ listing }: { listing: ListingSummary }) {
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const { height } = useWindowDimensions();
  if (isKeyboardVisible && height < MIN_TALL_WINDOW_HEIGHT) return null;

  return <ListingSummaryRow listing={listing} className="border-t border-border px-4 py-2" />;
}

export function Thread({ conversationId }: { conversationId: string }) {
  const { t } = useTranslation();
  const { inset } = useScreenBottom();
  const { formatPartyName } = useChatFormatters();
  const query = useConversation(conversationId);
  const { data } = query;
  const role = data?.otherParty.id === data?.advertiserId ? 'advertiser' : 'seeker';

  // The open keyboard covers the bottom inset, so the composer gives that padding up.
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-inset} style={{ flex: 1 }}>
      <Screen
        title={data ? formatPartyName(data.otherParty) : t('chat.conversation')}
        subtitle={data && t(`chat.roles.${role}`)}
        actions={data && <ThreadActions conversation={data} />}
        headerContent={data && <PinnedListing listing={data.listing} />}
      >
        <QueryView query={query} skeleton={<ThreadSkeleton />}>
          {(conversation) => <ThreadBody conversation={conversation} />}
        </QueryView>
      </Screen>
    </KeyboardAvoidingView>
  );
}
