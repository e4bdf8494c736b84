import { EMAIL_CODE_LIFETIME_MINUTES } from '../text/email.js';
import type { MailMessage } from './mailer.js';

const INSTRUCTION = `Enter it in the app within ${EMAIL_CODE_LIFETIME_MINUTES} minutes, and don’t share it with anyone.`;
const FOOTNOTE = 'If you didn’t ask for a code, you can ignore this email.';

/** The message is the same whether or not `to` has an account. */
export function buildCodeMessage(to: string, code: string): MailMessage {
  return {
    to,
    subject: `${code} is your Balladry code`,
    text: `Your Balladry code is ${code}.\n\n${INSTRUCTION}\n\n${FOOTNOTE}\n`,
    html: `<div style="max-width:420px;padding:32px;border-radius:22px;background:#14102A;color:#F5F3FF;font:15px/1.5 Inter,Helvetica,Arial,sans-serif">
  <p style="margin:0;font-size:18px;font-weight:700">Your Balladry code is</p>
  <p style="margin:12px 0;color:#FFB74D;font-size:40px;font-weight:800;letter-spacing:8px">${code}</p>
  <p style="margin:0 0 16px">${INSTRUCTION}</p>
  <p style="margin:0;color:#B0A6D9;font-size:13px">${FOOTNOTE}</p>
</div>`,
  };
}
