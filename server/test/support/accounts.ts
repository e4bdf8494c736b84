import type { Mailer, MailMessage } from '../../src/auth/mailer.js';
import { createApiClient, type TestUser } from './apiClient.js';
import { setUpTestServer } from './testServer.js';

type TestServerOptions = Parameters<typeof setUpTestServer>[0];

/** A test server whose mail is recorded, with helpers for the email flow. */
export async function setUpAccountServer({ environment, services }: TestServerOptions = {}) {
  const messages: MailMessage[] = [];
  const mailer: Mailer = { sendMail: async (message) => void messages.push(message) };
  const server = await setUpTestServer({ environment, services: { mailer, ...services } });

  async function requestCode(user: TestUser, email: string) {
    await user.post('/auth/email/request', { email }).expect(204);
    return /\d{6}/.exec(messages.at(-1)!.text)![0];
  }

  /** Returns a client with the new token. `user` is signed out afterwards. */
  async function signIn(user: TestUser, email: string): Promise<TestUser> {
    const code = await requestCode(user, email);
    const { body } = await user.post('/auth/email/verify', { email, code }).expect(200);
    const { id, displayName } = body.user;
    return { id, displayName, token: body.token, ...createApiClient(server.url, body.token) };
  }

  return {
    ...server,
    messages,
    requestCode,
    signIn,
    createAccount: async (email: string) => signIn(await server.createUser(), email),
  };
}
