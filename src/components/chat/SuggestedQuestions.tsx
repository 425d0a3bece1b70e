import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { useComposer } from '@/hooks/chat/useComposer';
import type { Conversation } from '@/types/api';

/** The empty thread. A tap adds a question to the composer, and a second tap takes it out. */
export function SuggestedQuestions({ conversation }: { conversation: Conversation }) {
  const { t } = useTranslation();
  const { draft, setDraft } = useComposer(conversation.id);
  const topics = ['availability', 'visit', conversation.listing.purpose] as const;
  const questions = topics.map((topic) => t(`chat.suggestions.${topic}`));
  const lines = draft ? draft.split('\n') : [];

  function toggleQuestion(question: string): void {
    const otherLines = lines.filter((line) => line !== question);
    setDraft((lines.includes(question) ? otherLines : [...lines, question]).join('\n'));
  }

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow">
      <EmptyState icon={MessageCircle} title={t('chat.start.title')} hint={t('chat.start.hint')}>
        <View className="mt-4 items-center">
          {questions.map((question) => (
            <Chip
              key={question}
              role="checkbox"
              label={question}
              isSelected={lines.includes(question)}
              onPress={() => toggleQuestion(question)}
            />
          ))}
        </View>
      </EmptyState>
    </ScrollView>
  );
}
