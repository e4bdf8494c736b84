import { screen } from '@testing-library/react-native';

import { renderApp } from '@test/renderApp';

it.each([
  ['terms', /Deleting your data or the app doesn’t cancel it/],
  ['privacy', /a report goes to Bugsnag/],
  ['rules', /No hate, threats or harassment/],
  ['credits', /Lorc, Delapouite and contributors.*CC BY 3\.0/],
] as const)('shows the %s document', async (document, expectedText) => {
  await renderApp({ route: { name: 'Legal', params: { document } } });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
