import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { buildApiError, fakeApi } from '../../../test/fakeApi';
import { fakeSocket } from '../../../test/fakeSocket';
import { buildMessage, buildTimestamp } from '../../../test/fixtures';
import { changeServerTrip, emitTripChange, renderPassengerTrip } from '../../../test/tripScenarios';
import { fillField, pressButton } from '../../../test/userActions';
import type { Message, Schemas } from '../../api/types';

const MESSAGES = '/trips/{id}/messages';
const MARK_READ = '/trips/{id}/messages/read';

let serverMessages: Message[];

function storeOwnMessage({ body }: { body: Schemas['MessageInput'] }) {
  const message = buildMessage({ ...body, senderId: 'passenger-1' });
  serverMessages = [message, ...serverMessages.filter(({ id }) => id !== body.id)];
  return message;
}

function markAllRead() {
  serverMessages = serverMessages.map((message) => ({ ...message, readAt: buildTimestamp() }));
  changeServerTrip({ unreadMessageCount: 0 });
}

async function emitCaptainMessage() {
  const message = buildMessage();
  serverMessages = [message];
  changeServerTrip({ unreadMessageCount: 1 });
  await fakeSocket.emit('message.new', message);
}

async function openChat() {
  const adapters = await renderPassengerTrip();
  await pressButton('Chat');
  await screen.findByText('No messages');
  return adapters;
}

async function sendMessage(text: string) {
  await fillField('Message', text);
  await pressButton('Send');
}

beforeEach(() => {
  serverMessages = [];
  focusManager.setFocused(true);
  fakeApi.on('get', MESSAGES, () => ({ items: serverMessages }));
  fakeApi.on('post', MESSAGES, storeOwnMessage);
  fakeApi.on('post', MARK_READ, markAllRead);
});

it('sends a quick reply', async () => {
  await openChat();

  await pressButton('I am here');

  expect(await screen.findByRole('img', { name: 'Delivered' })).toBeOnTheScreen();
  expect(serverMessages).toMatchObject([{ body: 'I am here' }]);
});

it('shows a message as pending until the network returns', async () => {
  const { network } = await openChat();
  act(() => network.setConnected(false));
  await sendMessage('Gate 2');
  expect(await screen.findByText('Pending')).toBeOnTheScreen();

  act(() => network.setConnected(true));

  expect(await screen.findByRole('img', { name: 'Delivered' })).toBeOnTheScreen();
  expect(screen.queryByText('Pending')).not.toBeOnTheScreen();
});

it('shows a message once when its event arrives but its response is lost', async () => {
  fakeApi.on('post', MESSAGES, (request) => {
    storeOwnMessage(request);
    throw buildApiError('NETWORK');
  });
  await openChat();
  await sendMessage('Gate 2');

  await fakeSocket.emit('message.new', buildMessage(serverMessages[0]));

  await screen.findByRole('img', { name: 'Delivered' });
  expect(screen.getAllByText('Gate 2')).toHaveLength(1);
});

it('marks a message as read when the captain has seen it', async () => {
  await openChat();
  await sendMessage('Gate 2');
  await screen.findByRole('img', { name: 'Delivered' });

  markAllRead();
  await fakeSocket.emit('message.read', { tripId: 'trip-1' });

  expect(await screen.findByRole('img', { name: 'Read' })).toBeOnTheScreen();
});

it('shows a refused message as not sent', async () => {
  fakeApi.fail('post', MESSAGES, 'TRIP_ENDED');
  await openChat();

  await sendMessage('Gate 2');

  expect(await screen.findByText('Not sent')).toBeOnTheScreen();
  expect(screen.getByText('Gate 2')).toBeOnTheScreen();
});

it('shows an unread badge until the chat is opened', async () => {
  await renderPassengerTrip();
  await emitCaptainMessage();

  await pressButton('Chat, 1 unread');
  await screen.findByText('I am 3 minutes away.');
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Chat' })).toBeOnTheScreen();
});

it('marks a message that arrived in the background as read only in the foreground', async () => {
  await openChat();
  act(() => focusManager.setFocused(false));
  await emitCaptainMessage();
  await screen.findByText('I am 3 minutes away.');
  expect(fakeApi.getRequests('post', MARK_READ)).toEqual([]);

  act(() => focusManager.setFocused(true));

  await waitFor(() => expect(fakeApi.getRequests('post', MARK_READ)).toHaveLength(1));
});

it('keeps unsent text when she leaves the chat', async () => {
  await openChat();
  await fillField('Message', 'Blue dupatta');

  await pressButton('Back');
  await pressButton('Chat');

  expect(await screen.findByDisplayValue('Blue dupatta')).toBeOnTheScreen();
});

it('becomes read-only when the trip ends', async () => {
  await openChat();

  await emitTripChange({ status: 'completed' });

  expect(await screen.findByText('This trip has ended, so the chat is closed.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();
});

it('mounts only the newest messages of 1,000', async () => {
  serverMessages = Array.from({ length: 1000 }, (_, index) =>
    buildMessage({ id: `message-${index}`, body: `Line ${index}`, readAt: buildTimestamp() }),
  );
  await renderPassengerTrip();

  await pressButton('Chat');

  expect(await screen.findByText('Line 0')).toBeOnTheScreen();
  expect(screen.getAllByText(/^Line/).length).toBeLessThan(30);
});
