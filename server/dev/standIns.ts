import { eq } from 'drizzle-orm';
import type { Mailer } from '../src/auth/mailer.js';
import type { AppContext, Services } from '../src/context.js';
import { runInTransaction } from '../src/db/database.js';
import { insertUser } from '../src/users/insertUser.js';
import { users } from '../src/users/tables.js';
import { createFakePushGateway } from './fakePushGateway.js';
import { createFakeReceiptVerifier } from './fakeReceiptVerifier.js';

/** These sign in like any account, with the code that the dev mailer prints. */
const TEST_LOGINS = [
  { email: 'free@balladry.test', displayName: 'Free Tester', pro: false },
  { email: 'pro@balladry.test', displayName: 'Pro Tester', pro: true },
];

const printingMailer: Mailer = {
  async sendMail({ to, subject }) {
    console.log(`Mail to ${to}: ${subject}`);
  },
};

export function createStandIns(): Partial<Services> {
  return {
    // With SMTP_URL, the dev server sends real mail, for example to a local inbox.
    mailer: process.env.SMTP_URL ? undefined : printingMailer,
    pushGateway: createFakePushGateway(({ device, message }) =>
      console.log(`Push to ${device.token}: ${message.title}. ${message.body}`),
    ),
    receiptVerifier: createFakeReceiptVerifier(),
  };
}

export async function seedTestLogins({ database, random }: AppContext): Promise<void> {
  for (const login of TEST_LOGINS) {
    if ((await database.$count(users, eq(users.email, login.email))) > 0) continue;
    await runInTransaction(database, (transaction) => insertUser(transaction, random, login));
  }
  console.log(`Test logins: ${TEST_LOGINS.map(({ email }) => email).join(', ')}`);
}
