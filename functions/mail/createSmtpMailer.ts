import { createTransport } from 'nodemailer';

import type { Mailer } from './Mailer';

interface SmtpSettings {
  /** Such as `smtps://user:password@smtp.example.com`. */
  readonly url: string;
  readonly from: string;
}

/** Calls `getSettings` for each mail, since a secret is readable only during a request. */
export function createSmtpMailer(getSettings: () => SmtpSettings): Mailer {
  return {
    async sendMail(mail) {
      const { url, from } = getSettings();
      await createTransport(url).sendMail({ ...mail, from });
    },
  };
}
