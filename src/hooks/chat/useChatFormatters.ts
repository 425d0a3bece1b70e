import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';
import { countCalendarDays } from '@/lib/chat/threadMessages';
import { getDisplayName } from '@/lib/displayName';
import type { Conversation } from '@/types/api';

const DAYS_PER_WEEK = 7;

interface ChatFormatters {
  formatPartyName(party: Conversation['otherParty']): string;
  /** "Today", "Yesterday", a weekday within the last week, or else a date in `datePattern`. */
  formatMessageDay(sentAt: string, datePattern?: string): string;
  /** The time of a message from today, or else its day. */
  formatLastMessageTime(sentAt: string): string;
}

export function useChatFormatters(): ChatFormatters {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();

  function formatMessageDay(sentAt: string, datePattern?: string): string {
    const dayCount = countCalendarDays(sentAt, new Date());
    if (dayCount <= 0) return t('chat.today');
    if (dayCount === 1) return t('chat.yesterday');
    return formatDate(sentAt, dayCount < DAYS_PER_WEEK ? 'EEEE' : datePattern);
  }

  return {
    formatPartyName: (party) => (party.isDeleted ? t('chat.deletedUser') : getDisplayName(party)),
    formatMessageDay,
    formatLastMessageTime: (sentAt) =>
      countCalendarDays(sentAt, new Date()) > 0
        ? formatMessageDay(sentAt, 'd MMM')
        : formatTime(sentAt),
  };
}
