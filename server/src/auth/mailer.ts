import { SIGN_IN_CODE_VALID_MINUTES } from '@weektide/core/api/account';
import { createTransport } from 'nodemailer';

export interface Mailer {
  sendSignInCode: (email: string, code: string) => Promise<void>;
}

/** Shorter than the app's 15 s request timeout, so that the app receives the cause. */
const SMTP_TIMEOUT_MS = 10_000;

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async sendSignInCode(email, code) {
      await transport.sendMail({
        from,
        to: email,
        subject: `${code} is your Weektide code`,
        text: [
          `Your Weektide sign-in code is ${code}.`,
          `It works once, for ${SIGN_IN_CODE_VALID_MINUTES} minutes.`,
          'If you did not ask for it, you can ignore this email.',
        ].join('\n\n'),
      });
    },
  };
}
