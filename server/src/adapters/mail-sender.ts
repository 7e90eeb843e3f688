import { createTransport } from 'nodemailer';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface MailSender {
  /** Sends plain text only, so that users' text cannot become markup. Rejects unless the mail server accepts it. */
  sendMail(mail: Mail): Promise<void>;
}

export function createSmtpMailSender(smtpUrl: string, from: string): MailSender {
  const transport = createTransport(smtpUrl, { from });
  return {
    async sendMail(mail) {
      await transport.sendMail(mail);
    },
  };
}
