import { act, screen } from '@testing-library/react-native';

import { FakeServer } from '@test/api/fakeServer';
import { defineHandler } from '@test/api/handler';
import { advanceTime, renderApp } from '@test/renderApp';

it('reports a render error and shows the crash screen', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const malformedPage = JSON.parse('{ "items": [{}], "nextCursor": null, "waitingCount": 1 }');
  const server = new FakeServer();
  const { services } = await renderApp({ server });

  server.addHandlers(defineHandler('get', '/rooms', () => malformedPage));
  act(() => server.closeSockets());
  await advanceTime(1500);

  expect(await screen.findByText('Balladry lost the plot.')).toBeOnTheScreen();
  expect(services.crashReporter.reportError).toHaveBeenCalledWith(expect.any(Error));
  consoleError.mockRestore();
});
