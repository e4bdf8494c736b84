import { act } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { deliverUrl } from '@test/fakeLinking';
import { getCurrentRouteName, renderApp } from '@test/renderApp';

const JOIN_URL = 'balladry://join';

it('opens the launch link without waiting for the asynchronous native call', async () => {
  jest.mocked(Linking.getInitialURL).mockReturnValue(new Promise(() => {}));

  await renderApp({ initialUrl: JOIN_URL });

  expect(getCurrentRouteName()).toBe('JoinRoom');
});

it('opens a link that arrives while the app runs', async () => {
  await renderApp();

  await act(async () => deliverUrl(JOIN_URL));

  expect(getCurrentRouteName()).toBe('JoinRoom');
});

it('does not open the launch link again when the navigator remounts', async () => {
  const { restartApp } = await renderApp({ initialUrl: JOIN_URL });

  await restartApp();

  expect(getCurrentRouteName()).toBe('Write');
});

it('does not open a later link again when the navigator remounts', async () => {
  const { restartApp } = await renderApp();
  await act(async () => deliverUrl(JOIN_URL));

  await restartApp();

  expect(getCurrentRouteName()).toBe('Write');
});
