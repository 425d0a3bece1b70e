import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { endSession } from '@/lib/session';
import {
  buildConversation,
  buildMessage,
  CONVERSATION_ID,
  SEEKER,
  THREAD_PATH,
} from '@/testing/chatBuilders';
import { mockRoute } from '@/testing/fakeApi';
import { closeSocket, getSentData, receiveFrame } from '@/testing/fakeWebSocket';
import { pressByRole } from '@/testing/pressByRole';
import { renderChat } from '@/testing/renderChat';

function typeMessage(text) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
}

async function sendMessage(text) {
  typeMessage(text);
  await pressByRole('button', 'Send');
  return getSentData('message:send').at(-1);
}

it('sends the trimmed text and clears the box', async () => {
  await renderChat();

  const sent = await sendMessage('  Hello\n');

  expect(sent).toMatchObject({ conversationId: CONVERSATION_ID, text: 'Hello' });
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

it('shows a message as sending until it is acknowledged', async () => {
  await renderChat();
  const sent = await sendMessage('Hello');
  expect(screen.getByRole('article', { name: /^Hello.*Sending$/ })).toBeOnTheScreen();

  await receiveFrame('message:new', buildMessage(2, { ...sent, senderId: SEEKER.id }));

  expect(await screen.findByRole('article', { name: /^Hello.*Sent$/ })).toBeOnTheScreen();
});

it('retries a refused message with the same id', async () => {
  await renderChat();
  const sent = await sendMessage('Hello');
  await receiveFrame('error', { id: sent.id, code: 'throttled' });

  await pressByRole('button', 'Retry');

  expect(getSentData('message:send')).toEqual([sent, sent]);
});

it('offers no Retry once a refusal shows that the conversation is read-only', async () => {
  await renderChat();
  const sent = await sendMessage('Hello');
  mockRoute(`GET ${THREAD_PATH}`, buildConversation({ readOnlyReason: 'listing_removed' }));

  await receiveFrame('error', { id: sent.id, code: 'listing_removed' });

  await screen.findByText(/This listing was removed/);
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

it('deletes a refused message after confirmation', async () => {
  await renderChat();
  const sent = await sendMessage('Hello');
  await receiveFrame('error', { id: sent.id, code: 'throttled' });

  await pressByRole('button', 'Delete');
  await pressByRole('button', 'Delete message');

  expect(screen.queryByText('Hello')).toBeNull();
});

it.each([
  ['the network is down', () => act(() => onlineManager.setOnline(false))],
  ['the socket has dropped', () => closeSocket()],
])('keeps the text in the box when %s', async (_, disconnect) => {
  await renderChat();
  await disconnect();

  expect(await sendMessage('Hello')).toBeUndefined();

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hello');
  expect(screen.getByText(/You're offline. Your message stays here/)).toBeOnTheScreen();
});

it('accepts 2,000 characters, counting an emoji as one', async () => {
  await renderChat();

  typeMessage('🏠'.repeat(2000));

  expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();
});

it('refuses 2,001 characters and says why', async () => {
  await renderChat();

  typeMessage('a'.repeat(2001));

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  expect(screen.getByRole('alert')).toHaveTextContent(/too long/);
});

it('adds a suggested question to the typed text', async () => {
  await renderChat({ messages: [] });
  typeMessage('Hello');

  await pressByRole('checkbox', 'When can I see it?');

  expect(screen.getByLabelText('Message')).toHaveProp('value', 'Hello\nWhen can I see it?');
});

it('asks for notification permission when the first message is sent', async () => {
  const { presenter } = await renderChat();
  expect(presenter.requestPermission).not.toHaveBeenCalled();

  await sendMessage('Hello');

  expect(presenter.requestPermission).toHaveBeenCalled();
});

it('erases stored drafts on sign-out', async () => {
  await renderChat();
  typeMessage('Private');
  expect(await AsyncStorage.getItem('laqta.chat')).toContain('Private');

  await act(async () => endSession());

  expect(await AsyncStorage.getItem('laqta.chat')).not.toContain('Private');
});
