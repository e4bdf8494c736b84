import { screen } from '@testing-library/react-native';

import { FakeServer } from '@test/api/fakeServer';
import { defineHandler, defineRefusal } from '@test/api/handler';
import { pressControl } from '@test/interactions';
import { renderApp } from '@test/renderApp';

function renderBlockedWriters() {
  let items = [{ id: 'goose', displayName: 'Unruly Goose', createdAt: '2027-01-11T10:00:00.000Z' }];
  const server = new FakeServer([
    defineHandler('get', '/me/blocks', () => ({ items, nextCursor: null })),
    defineHandler('delete', '/me/blocks/{id}', ({ params }) => {
      items = items.filter(({ id }) => id !== params.id);
      return undefined;
    }),
  ]);
  return renderApp({ server, route: { name: 'BlockedWriters' } });
}

describe('Blocked writers', () => {
  it('shows the empty state after the last writer is unblocked', async () => {
    await renderBlockedWriters();

    await pressControl('Unblock Unruly Goose');

    expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
  });

  it('keeps the writer when unblocking fails', async () => {
    const { server } = await renderBlockedWriters();
    server.addHandlers(defineRefusal('delete', '/me/blocks/{id}', 503, 'SERVICE_UNAVAILABLE'));

    await pressControl('Unblock Unruly Goose');

    expect(await screen.findByText(/Balladry is having trouble/)).toBeOnTheScreen();
    expect(screen.getByText('Unruly Goose')).toBeOnTheScreen();
  });
});
