import { screen } from '@testing-library/react-native';

import { FakeServer } from '@test/api/fakeServer';
import { defineHandler, defineRefusal, type Handler } from '@test/api/handler';
import { pressControl } from '@test/interactions';
import { renderApp } from '@test/renderApp';

const createdAt = '2027-01-11T10:00:00.000Z';
const ledgerHandler = defineHandler('get', '/me/ledger', () => ({
  items: [
    { id: 'b', delta: -10, reason: 'remix' as const, createdAt },
    { id: 'a', delta: 250, reason: 'monthly' as const, createdAt },
  ],
  nextCursor: null,
}));

const renderHistory = (handler: Handler) =>
  renderApp({ server: new FakeServer([handler]), route: { name: 'CreditHistory' } });

describe('Credit history', () => {
  it('lists each entry with its reason and signed amount', async () => {
    await renderHistory(ledgerHandler);

    for (const text of ['Remix', '−10', 'Monthly credits', '+250']) {
      expect(await screen.findByText(text)).toBeOnTheScreen();
    }
  });

  it('loads on a retry after a failure', async () => {
    const { server } = await renderHistory(defineRefusal('get', '/me/ledger', 429, 'RATE_LIMITED'));
    server.addHandlers(ledgerHandler);

    await pressControl('Try again');

    expect(await screen.findByText('Remix')).toBeOnTheScreen();
  });
});
