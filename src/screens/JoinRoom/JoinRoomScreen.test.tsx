import { screen } from '@testing-library/react-native';

import { FakeServer } from '@test/api/fakeServer';
import { enterText, pressControl } from '@test/interactions';
import { advanceTime, getCurrentRouteName, renderApp } from '@test/renderApp';

function createServer() {
  const server = new FakeServer();
  server.addRoom({ code: 'K7M4Q0', visibility: 'invite' });
  return server;
}

async function submitCode(input: string) {
  await renderApp({ server: createServer(), route: { name: 'JoinRoom' } });
  await enterText('Invite code', input);
  await pressControl('Join');
}

it.each([
  'k7m-4qo',
  'https://balladry.test/join/K7M4Q0',
  'Add a sentence to my story on Balladry. Code: K7M4Q0',
])('joins with "%s"', async (input) => {
  await submitCode(input);

  expect(getCurrentRouteName()).toBe('Progress');
});

it.each([
  ['K7M', 'An invite code has six letters and digits.'],
  ['ZZZZZZ', 'No room has that code. Check it and try again.'],
])('explains why "%s" does not join', async (input, expectedMessage) => {
  await submitCode(input);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it.each(['balladry://join/K7M4Q0', 'https://balladry.test/join/K7M4Q0'])(
  'joins from a cold start of a fresh install through %s',
  async (initialUrl) => {
    await renderApp({ server: createServer(), initialUrl, storedToken: null });

    expect(await screen.findByTestId('progress-screen')).toBeOnTheScreen();
  },
);

it('goes back to Write home from a link', async () => {
  await renderApp({ server: createServer(), initialUrl: 'balladry://join/K7M4Q0' });

  await pressControl('Back');

  expect(getCurrentRouteName()).toBe('Write');
});

it('follows a link that was opened offline once the server answers', async () => {
  const server = createServer();
  server.isReachable = false;
  await renderApp({ server, initialUrl: 'balladry://join/K7M4Q0' });

  server.isReachable = true;
  await advanceTime(3500);

  expect(await screen.findByTestId('progress-screen')).toBeOnTheScreen();
});
