import { renderApp, getCurrentRouteName } from '@test/renderApp';
it('starts', async () => {
  const { server } = await renderApp({ storedToken: null });
  expect(getCurrentRouteName()).toBe('Write');
  expect(server.users.size).toBe(2);
  expect(server.sockets.size).toBe(1);
});
