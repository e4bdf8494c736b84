import { screen } from '@testing-library/react-native';

import { useThemeStore } from '@/theme';
import { FakeServer } from '@test/api/fakeServer';
import { defineRefusal } from '@test/api/handler';
import { enterText, pressControl } from '@test/interactions';
import { getCurrentRouteName, renderApp } from '@test/renderApp';

const ACCOUNT = { email: 'ada@example.com', isGuest: false };

function renderProfile(userOverrides = {}, server = new FakeServer()) {
  Object.assign(server.user, userOverrides);
  return renderApp({ server, route: { name: 'Tabs', params: { screen: 'Profile' } } });
}

describe('Profile', () => {
  it('shows the alias, statistics and awards', async () => {
    await renderProfile();

    expect(await screen.findByRole('heading', { name: 'Quiet Heron' })).toBeOnTheScreen();
    expect(screen.getByTestId('statistic-sentences')).toHaveTextContent('1,204Sentences');
    expect(screen.getByTestId('statistic-stories')).toHaveTextContent('1Story');
    expect(screen.getByTestId('statistic-gold')).toHaveTextContent(/3Gold$/);
  });

  it('shows the balance with its reset date', async () => {
    await renderProfile({ credits: 15, creditsResetAt: new Date(2099, 1, 11).toISOString() });

    expect(await screen.findByText('15 credits')).toBeOnTheScreen();
    expect(await screen.findByText('Resets to 25 on February 11')).toBeOnTheScreen();
  });

  it('shows a Pro user the status instead of the offer', async () => {
    await renderProfile({ pro: true, credits: 250 });

    expect(await screen.findByText('Your subscription is active')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Get Balladry Pro' })).toBeNull();
  });

  it.each([
    ['Sign in with email', 'SignIn'],
    ['Get Balladry Pro', 'Paywall'],
    ['Credit history', 'CreditHistory'],
    ['Favorite songs', 'Favorites'],
    ['Blocked writers', 'BlockedWriters'],
    ['Privacy', 'Legal'],
  ])('links "%s" to %s', async (label, expectedRouteName) => {
    await renderProfile();

    await pressControl(label);

    expect(getCurrentRouteName()).toBe(expectedRouteName);
  });

  it('changes the theme', async () => {
    await renderProfile();

    await pressControl('Light', 'radio');

    expect(useThemeStore.getState().preference).toBe('light');
  });

  it('tells a banned user why the profile is missing', async () => {
    await renderProfile({}, new FakeServer([defineRefusal('get', '/me', 403, 'BANNED')]));

    expect(await screen.findByText(/This account was suspended/)).toBeOnTheScreen();
  });

  it('keeps the profile and disables deletion while offline', async () => {
    const { setConnected } = await renderProfile();

    await setConnected(false);

    expect(screen.getByText('25 credits')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Delete my data' })).toBeDisabled();
  });
});

describe('the nickname', () => {
  async function saveNickname(name: string) {
    await pressControl('Change name');
    await enterText('Name', name);
    await pressControl('Save');
  }

  it('replaces the alias', async () => {
    await renderProfile();

    await saveNickname('  Ada  L ');

    expect(await screen.findByRole('heading', { name: 'Ada L' })).toBeOnTheScreen();
  });

  it.each([
    ['a'.repeat(25), 'A name has at most 24 characters.'],
    ['  ', 'A name needs a letter, a digit or an emoji.'],
  ])('is not sent as %j', async (name, expectedError) => {
    const { server } = await renderProfile();

    await saveNickname(name);

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(server.getRequests('PATCH /me')).toHaveLength(0);
  });

  it('stays in the field when the server rejects it', async () => {
    const refusal = defineRefusal('patch', '/me', 422, 'DISPLAY_NAME_INVALID');
    await renderProfile({}, new FakeServer([refusal]));

    await saveNickname('The Narrator');

    expect(await screen.findByText(/That name is reserved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('The Narrator');
  });
});

describe('signing out', () => {
  it('is not offered to a guest, who could not return', async () => {
    await renderProfile();

    expect(await screen.findByText('Writing as a guest')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Sign out' })).toBeNull();
  });

  it('revokes the token and continues as a fresh guest', async () => {
    const { server } = await renderProfile(ACCOUNT);

    await pressControl('Sign out');
    await pressControl('Yes, sign out');

    expect(await screen.findByText('Writing as a guest')).toBeOnTheScreen();
    expect(server.getRequests('POST /auth/sign-out')).toHaveLength(1);
  });
});

describe('deleting data', () => {
  it('deletes nothing when it is cancelled', async () => {
    const { server } = await renderProfile();

    await pressControl('Delete my data');
    await pressControl('Cancel');

    expect(server.getRequests('DELETE /me')).toHaveLength(0);
  });

  it('replaces the user with one fresh guest', async () => {
    const { server } = await renderProfile(ACCOUNT);

    await pressControl('Delete my data');
    await pressControl('Delete for good');

    expect(await screen.findByText('Writing as a guest')).toBeOnTheScreen();
    expect([...server.users.values()]).toEqual([expect.objectContaining({ email: null })]);
  });

  it('tells a subscriber to cancel in the store', async () => {
    await renderProfile({ pro: true });

    await pressControl('Delete my data');

    expect(screen.getByText(/Cancel the subscription in your app store/)).toBeOnTheScreen();
  });

  it('is open to a banned user', async () => {
    const refusal = defineRefusal('get', '/me', 403, 'BANNED');
    const { server } = await renderProfile({}, new FakeServer([refusal]));
    await screen.findByText(/This account was suspended/);

    await pressControl('Delete my data');
    await pressControl('Delete for good');

    expect(server.getRequests('DELETE /me')).toHaveLength(1);
  });

  it('keeps the token when the request fails', async () => {
    const refusal = defineRefusal('delete', '/me', 503, 'SERVICE_UNAVAILABLE');
    const { server, services } = await renderProfile({}, new FakeServer([refusal]));

    await pressControl('Delete my data');
    await pressControl('Delete for good');

    expect(await screen.findByText(/Balladry is having trouble/)).toBeOnTheScreen();
    expect(await services.tokenStorage.readToken()).toBe(server.user.id);
  });
});
