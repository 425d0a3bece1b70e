import { Text as NativeText } from 'react-native';

import { UserText } from '@/components/ui/UserText';
import type { ThemeColor } from '@/constants/theme';
import { splitMessageText } from '@/lib/chat/messageLinks';
import { openExternalUrl } from '@/lib/externalApps';

export function MessageText({ text, color }: { text: string; color: ThemeColor }) {
  return (
    <UserText
      selectable
      variant="row"
      weight="regular"
      color={color}
      className="max-w-full grow py-0.5"
      renderText={renderSegments}
    >
      {text}
    </UserText>
  );
}

/** A link is React Native's own Text, which inherits the typeface and colour of the message. */
function renderSegments(messageText: string) {
  return splitMessageText(messageText).map(({ text, url }, index) =>
    url ? (
      <NativeText
        key={index}
        role="link"
        className="underline"
        onPress={() => openExternalUrl(url)}
      >
        {text}
      </NativeText>
    ) : (
      text
    ),
  );
}
