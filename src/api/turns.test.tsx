import { screen } from '@testing-library/react-native';

import { renderTurn, submitSentence } from '@test/renderTurn';

it('repeats a submit whose connection broke, without an error message', async () => {
  const { server } = await renderTurn();
  jest.spyOn(server, 'handleRequest').mockRejectedValueOnce(new TypeError('Connection lost'));

  await submitSentence('The goose demanded to see the manager.');

  expect(screen.getByText('Passed on.')).toBeOnTheScreen();
});
