import { act, screen } from '@testing-library/react-native';

import type { Services } from '@/services/services';
import { defineHandler } from '@test/api/handler';
import { advanceTime, renderApp } from '@test/renderApp';

// React logs each error that a boundary catches.
jest.spyOn(console, 'error').mockImplementation(() => {});

async function causeRenderError(): Promise<Services> {
  const malformedPage = JSON.parse('{ "items": [{}], "nextCursor": null, "waitingCount": 1 }');
  const { server, services } = await renderApp();
  server.addHandlers(defineHandler('get', '/rooms', () => malformedPage));
  act(() => server.closeSockets());
  await advanceTime(1500);
  return services;
}

it('shows the crash screen after a render error', async () => {
  await causeRenderError();

  expect(await screen.findByText('Balladry lost the plot.')).toBeOnTheScreen();
});

it('reports a render error', async () => {
  const { crashReporter } = await causeRenderError();

  expect(crashReporter.reportError).toHaveBeenCalledWith(expect.any(Error));
});
