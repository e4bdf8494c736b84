import { describe, expect, it, vi } from 'vitest';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer({ environment: { RATE_LIMIT_MULTIPLIER: '1' } });

describe('authentication', () => {
  it('acceptance check 1: issues a guest with 25 credits and no sign-in', async () => {
    const guest = await server.createUser();

    expect((await guest.get('/me')).body).toMatchObject({ isGuest: true, credits: 25 });
  });

  it('stores no token in the clear', async () => {
    const { token } = await server.createUser();

    expect(JSON.stringify(await server.query('select * from auth_tokens'))).not.toContain(token);
  });

  it('answers 401 for an unknown token', async () => {
    await server.anonymous.get('/me').auth('unknown', { type: 'bearer' }).expect(401);
  });

  it('answers 503, not 401, when the token lookup fails', async () => {
    const guest = await server.createUser();
    vi.spyOn(server.context.database.$client, 'query').mockRejectedValueOnce(new Error('Failure'));

    await guest.get('/me').expect(503);
  });
});

describe('problem documents', () => {
  it('describes a failure with a stable code', async () => {
    const { body } = await server.anonymous.get('/missing').expect('Content-Type', /problem\+json/);

    expect(body).toEqual({
      title: 'Not Found',
      status: 404,
      code: 'NOT_FOUND',
      detail: expect.any(String),
    });
  });

  it('rejects malformed JSON', async () => {
    await server.anonymous.post('/auth/guest').type('json').send('{"text":').expect(400);
  });

  it('rejects an oversize body', async () => {
    await server.anonymous.post('/auth/guest', { text: 'a'.repeat(40_000) }).expect(413);
  });
});

describe('rate limits', () => {
  async function guessCodes(guessCount: number) {
    const guesser = await server.createUser();
    const sendGuess = () => guesser.post('/rooms/join', { code: 'AAAAAA' });
    return Promise.all(Array.from({ length: guessCount }, sendGuess));
  }

  it('answers 429 with Retry-After past the limit', async () => {
    const responses = await guessCodes(21);

    const refusals = responses.filter(({ status }) => status === 429);
    expect(refusals.map(({ headers }) => Number(headers['retry-after']) > 0)).toEqual([true]);
  });

  it('lets thirty friends on one network each mistype a code five times', async () => {
    const responses = await Promise.all(Array.from({ length: 30 }, () => guessCodes(5)));

    expect(responses.flat().filter(({ status }) => status === 429)).toEqual([]);
  });

  it("does not count undelivered email against the recipient's limit", async () => {
    const guest = await server.createUser();
    const requestCode = () =>
      guest.post('/auth/email/request', { email: 'reader@balladry.example' });
    for (let index = 0; index < 5; index++) await requestCode().expect(503);

    expect((await requestCode()).body.code).toBe('EMAIL_UNAVAILABLE');
  });

  it('ignores X-Forwarded-For when no proxy is trusted', async () => {
    const createGuest = (index: number) =>
      server.anonymous.post('/auth/guest').set('X-Forwarded-For', `203.0.113.${index}`);

    const responses = await Promise.all([...Array(121).keys()].map(createGuest));

    expect(responses.filter(({ status }) => status === 429)).toHaveLength(1);
  });
});
