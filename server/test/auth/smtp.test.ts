import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { afterAll, describe, expect, it } from 'vitest';
import { buildCodeMessage } from '../../src/auth/codeMessage.js';
import { createMailer } from '../../src/auth/mailer.js';
import { createLogger } from '../../src/logger.js';
import { setUpTestServer } from '../support/testServer.js';

const EMAIL = 'ada@example.com';
const REFUSED_EMAIL = 'nobody@example.com';

const rawMessages: Buffer[] = [];

async function startSmtpServer() {
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth: ({ username, password }, _session, respond) =>
      password === 'p@ss' ? respond(null, { user: username }) : respond(new Error('Bad password')),
    onRcptTo: ({ address }, _session, respond) =>
      respond(address === REFUSED_EMAIL ? new Error(`No mailbox ${address}`) : undefined),
    onData(stream, _session, respond) {
      void buffer(stream).then((rawMessage) => {
        rawMessages.push(rawMessage);
        respond();
      });
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://balladry:p%40ss@127.0.0.1:${(listener.address() as AddressInfo).port}`,
    stop: () => new Promise<void>((resolve) => smtpServer.close(resolve)),
  };
}

const smtpServer = await startSmtpServer();
const logLines: string[] = [];
const server = await setUpTestServer({
  environment: { SMTP_URL: smtpServer.url },
  services: { logger: createLogger('debug', { write: (line) => logLines.push(line) }) },
});
afterAll(smtpServer.stop);

async function requestMessage() {
  const guest = await server.createUser();
  await guest.post('/auth/email/request', { email: EMAIL }).expect(204);
  const message = await PostalMime.parse(rawMessages.at(-1)!);
  return { guest, message, code: /\d{6}/.exec(message.text!)![0] };
}

describe('email over SMTP', () => {
  it('delivers a code that upgrades the guest', async () => {
    const { guest, code } = await requestMessage();

    const { body } = await guest.post('/auth/email/verify', { email: EMAIL, code }).expect(200);

    expect(body.user).toMatchObject({ id: guest.id, email: EMAIL, isGuest: false });
  });

  it('addresses the message from the public host, with the code in its subject and HTML', async () => {
    const { message, code } = await requestMessage();

    expect(message).toMatchObject({
      from: { name: 'Balladry', address: 'no-reply@balladry.example' },
      to: [{ address: EMAIL }],
      subject: `${code} is your Balladry code`,
      html: expect.stringContaining(code),
    });
  });

  it('answers EMAIL_UNAVAILABLE when the mail server refuses the message', async () => {
    const guest = await server.createUser();

    const { body } = await guest.post('/auth/email/request', { email: REFUSED_EMAIL }).expect(503);

    expect(body.code).toBe('EMAIL_UNAVAILABLE');
  });

  it('keeps the previous code when a new one cannot be sent', async () => {
    const { guest, code } = await requestMessage();
    await guest.post('/auth/email/request', { email: REFUSED_EMAIL }).expect(503);

    await guest.post('/auth/email/verify', { email: EMAIL, code }).expect(200);
  });

  it('logs a refusal without any address or code', async () => {
    const { guest, code } = await requestMessage();

    await guest.post('/auth/email/request', { email: REFUSED_EMAIL });

    const log = logLines.join('');
    expect(log).toContain('responseCode 550');
    expect(log).not.toMatch(new RegExp(`@example\\.com|\\b${code}\\b`));
  });
});

describe('createMailer', () => {
  const sendMail = (smtpUrl: string | undefined) =>
    createMailer({ ...server.context.config, SMTP_URL: smtpUrl }).sendMail(
      buildCodeMessage(EMAIL, '123456'),
    );

  it('fails without SMTP_URL', async () => {
    await expect(sendMail(undefined)).rejects.toThrow('SMTP_URL is not set');
  });

  it('fails when the mail server is down', async () => {
    const stoppedServer = await startSmtpServer();
    await stoppedServer.stop();

    await expect(sendMail(stoppedServer.url)).rejects.toThrow('SMTP delivery failed');
  });
});
