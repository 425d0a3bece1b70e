import fc from 'fast-check';

import { ADVERTISER, buildMessage, SEEKER } from '@/testing/chatBuilders';

import { applyReadReceipt, findFirstMissingSequence, mergeMessages } from '../messageHistory';

const READ_AT = '2026-10-05T10:00:00Z';

function buildHistory(messages, olderCursor = null) {
  return { messages, olderCursor };
}

it('holds each message once and in order, however they arrive', () => {
  const batches = fc.array(fc.array(fc.integer({ min: 1, max: 30 })));

  fc.assert(
    fc.property(batches, (sequenceBatches) => {
      const history = sequenceBatches
        .map((batch) => batch.map((sequence) => buildMessage(sequence)))
        .reduce(mergeMessages, buildHistory([]));

      const expected = [...new Set(sequenceBatches.flat())].sort((left, right) => left - right);
      expect(history.messages.map(({ sequence }) => sequence)).toEqual(expected);
    }),
    { seed: 1 },
  );
});

it('keeps a read mark when an older copy of the message arrives', () => {
  const history = buildHistory([buildMessage(1, { readAt: READ_AT })]);

  expect(mergeMessages(history, [buildMessage(1)]).messages[0].readAt).toBe(READ_AT);
});

it('applies a receipt to the messages that the reader had received', () => {
  const senders = [SEEKER, ADVERTISER, SEEKER, SEEKER];
  const history = buildHistory(
    senders.map(({ id }, index) => buildMessage(index + 1, { senderId: id })),
  );

  const { messages } = applyReadReceipt(history, {
    readerId: ADVERTISER.id,
    sequence: 3,
    readAt: READ_AT,
  });

  expect(messages.map(({ readAt }) => readAt)).toEqual([READ_AT, null, READ_AT, null]);
});

it.each([
  [[], null, 1],
  [[1, 2, 3], null, 4],
  [[1, 2, 5], null, 3],
  [[3], null, 1],
  [[51, 52], 'cursor', 53],
])(
  'finds the first missing sequence of %j with olderCursor %s',
  (sequences, olderCursor, expected) => {
    const messages = sequences.map((sequence) => buildMessage(sequence));

    expect(findFirstMissingSequence(buildHistory(messages, olderCursor))).toBe(expected);
  },
);
