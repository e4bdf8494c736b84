import { screen } from '@testing-library/react-native';

import { FakeServer } from '@test/api/fakeServer';
import { deliverEvent, pressControl } from '@test/interactions';
import { getCurrentRouteName, renderApp } from '@test/renderApp';

it('opens the story that was revealed', async () => {
  const server = new FakeServer();
  const room = server.addRoom({ status: 'revealed' });
  await renderApp({ server });

  await deliverEvent(server, { type: 'room.revealed', roomId: room.id });
  await pressControl('Read it');

  expect(getCurrentRouteName()).toBe('Reveal');
});

it('is not shown on the Reveal of that story', async () => {
  const server = new FakeServer();
  const room = server.addRoom({ status: 'complete' });
  await renderApp({ server, route: { name: 'Reveal', params: { roomId: room.id } } });

  await deliverEvent(server, { type: 'room.revealed', roomId: room.id });

  expect(screen.queryByRole('button', { name: 'Read it' })).toBeNull();
});
