import { describe, expect, it } from 'vitest';
import { setUpAccountServer } from '../support/accounts.js';

const EMAIL = 'ada@example.com';
const STRANGER_IP_ADDRESS = '203.0.113.1';
const OWNER_IP_ADDRESS = '198.51.100.1';
/** The 5 shared codes of an hour, and one network's 2 from the reserve. */
const SINGLE_NETWORK_CODE_COUNT = 7;

const server = await setUpAccountServer({
  environment: { RATE_LIMIT_MULTIPLIER: '1', TRUSTED_PROXY_COUNT: '1' },
});

async function requestCode(ipAddress: string, email = EMAIL) {
  const guest = await server.createUser();
  return guest.post('/auth/email/request', { email }).set('X-Forwarded-For', ipAddress);
}

async function countSentCodes(
  requestCount: number,
  sendRequest: (index: number) => ReturnType<typeof requestCode>,
) {
  const initialCount = server.messages.length;
  for (let index = 0; index < requestCount; index++) await sendRequest(index);
  return server.messages.length - initialCount;
}

describe('the limits on codes for one mailbox', () => {
  it('let the owner request a code after a stranger has used up the shared limits', async () => {
    await countSentCodes(35, () => requestCode(STRANGER_IP_ADDRESS));

    expect((await requestCode(OWNER_IP_ADDRESS)).status).toBe(204);
  });

  it('refuse the stranger with a time to retry', async () => {
    await countSentCodes(SINGLE_NETWORK_CODE_COUNT, () => requestCode(STRANGER_IP_ADDRESS));

    const response = await requestCode(STRANGER_IP_ADDRESS);

    expect(response.body.code).toBe('RATE_LIMITED');
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  });

  it.each([
    ['IPv4 /24', (index: number) => `203.0.113.${index}`],
    ['IPv6 /48', (index: number) => `2001:db8:1:${index}::1`],
  ])('count the addresses of one %s as one network', async (_name, getIpAddress) => {
    const sentCount = await countSentCodes(10, (index) => requestCode(getIpAddress(index)));

    expect(sentCount).toBe(SINGLE_NETWORK_CODE_COUNT);
  });

  it('count the spellings and tags of an address as one mailbox', async () => {
    const sentCount = await countSentCodes(10, (index) =>
      requestCode(STRANGER_IP_ADDRESS, index % 2 ? ' ADA@example.com' : `ada+${index}@example.com`),
    );

    expect(sentCount).toBe(SINGLE_NETWORK_CODE_COUNT);
  });

  it('stop at the shared codes and the reserve of 20, however many networks ask', async () => {
    const sentCount = await countSentCodes(30, (index) => requestCode(`2001:db8:${index}::1`));

    expect(sentCount).toBe(25);
  });
});
