import { screen } from '@testing-library/react-native';

import { EMAIL_CODE } from '@test/api/accountHandlers';
import { FakeServer } from '@test/api/fakeServer';
import { defineRefusal } from '@test/api/handler';
import { enterText, pressControl } from '@test/interactions';
import { advanceTime, getCurrentRouteName, renderApp } from '@test/renderApp';

const EMAIL = 'ada@example.com';
const CODE_LABEL = 'Six-digit code';

async function requestCode(email = EMAIL, server = new FakeServer()) {
  const app = await renderApp({ server, route: { name: 'SignIn' } });
  await enterText('Email', email);
  await pressControl('Send me a code');
  return app;
}

describe('the email step', () => {
  it('sends the address trimmed and in lower case', async () => {
    const { server } = await requestCode(' Ada@Example.com ');

    expect(server.getRequests('POST /auth/email/request')).toMatchObject([
      { body: { email: EMAIL } },
    ]);
  });

  it('explains a malformed address without a request', async () => {
    const { server } = await requestCode('ada@example');

    expect(screen.getByText(/Enter one address/)).toBeOnTheScreen();
    expect(server.getRequests('POST /auth/email/request')).toHaveLength(0);
  });

  it.each([
    [503, 'EMAIL_UNAVAILABLE', /We couldn’t send the email/],
    [429, 'RATE_LIMITED', /too many codes/],
  ] as const)('keeps the address after %i %s', async (status, code, expectedError) => {
    await requestCode(
      EMAIL,
      new FakeServer([defineRefusal('post', '/auth/email/request', status, code)]),
    );

    expect(await screen.findByText(expectedError)).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
  });

  it('sends the same address again after a failure', async () => {
    const refusal = defineRefusal('post', '/auth/email/request', 503, 'EMAIL_UNAVAILABLE');
    const { server } = await requestCode(EMAIL, new FakeServer([refusal]));

    await pressControl('Send me a code');

    expect(server.getRequests('POST /auth/email/request')).toHaveLength(2);
  });
});

describe('the code step', () => {
  it('signs in on the sixth digit and returns', async () => {
    await requestCode();

    await enterText(CODE_LABEL, EMAIL_CODE);

    expect(await screen.findByText(`Signed in as ${EMAIL}.`)).toBeOnTheScreen();
    expect(getCurrentRouteName()).toBe('Write');
  });

  it("stores an existing account's token", async () => {
    const { server, services } = await requestCode();
    const account = server.addUser({ email: EMAIL, isGuest: false });

    await enterText(CODE_LABEL, EMAIL_CODE);

    expect(await services.tokenStorage.readToken()).toBe(account.id);
  });

  it.each([
    ['', 'Your code is 246 810. Enter it within 10 minutes.'],
    ['99', `99${EMAIL_CODE}`],
  ])('finds the code in a paste after %j', async (typedDigits, pastedText) => {
    const { server } = await requestCode();
    await enterText(CODE_LABEL, typedDigits);

    await enterText(CODE_LABEL, pastedText);

    expect(server.getRequests('POST /auth/email/verify')).toMatchObject([
      { body: { code: EMAIL_CODE } },
    ]);
  });

  it('keeps a wrong code for correction', async () => {
    await requestCode();

    await enterText(CODE_LABEL, '111111');

    expect(await screen.findByText(/That code is wrong/)).toBeOnTheScreen();
    expect(screen.getByLabelText(CODE_LABEL)).toHaveDisplayValue('111111');
  });

  it('spends no attempt on a seventh digit', async () => {
    const { server } = await requestCode();
    await enterText(CODE_LABEL, '111111');

    await enterText(CODE_LABEL, '1111112');

    expect(server.getRequests('POST /auth/email/verify')).toHaveLength(1);
  });

  it('offers a new code after 30 s', async () => {
    const { server } = await requestCode();
    expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();

    await advanceTime(30_000);
    await pressControl('Send a new code');

    expect(server.getRequests('POST /auth/email/request')).toHaveLength(2);
  });

  it('returns to the address for correction', async () => {
    await requestCode();

    await pressControl('Change address');

    expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
  });
});
