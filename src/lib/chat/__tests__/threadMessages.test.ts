import { ADVERTISER, buildMessage, SEEKER } from '@/testing/chatBuilders';

import { buildThreadMessages, getMessagePosition } from '../threadMessages';

it('lists a message once when it is fetched before its acknowledgement', () => {
  const message = buildMessage(1, { senderId: SEEKER.id });

  const messages = buildThreadMessages([message], [{ ...message, isFailed: false }], ADVERTISER.id);

  expect(messages.map(({ status }) => status)).toEqual(['sent']);
});

it.each([
  ['a quick follow-up', '2026-10-05T20:51:00Z', 'sent', false, false],
  ['a reply', '2026-10-05T20:51:00Z', null, false, true],
  ['a late follow-up', '2026-10-05T20:59:00Z', 'sent', false, true],
  ['the first message after midnight in Riyadh', '2026-10-05T21:00:00Z', 'sent', true, true],
])('positions %s', (_, sentAt, status, isFirstOfDay, isFirstOfGroup) => {
  const previous = { sentAt: '2026-10-05T20:50:00Z', status: 'read' };

  expect(getMessagePosition({ sentAt, status }, previous)).toEqual({
    isFirstOfDay,
    isFirstOfGroup,
  });
});
