import type { Mail } from '../adapters/mail-sender.ts';
import type { QueueJob } from './definitions.ts';

export const sendMailJob: QueueJob<Mail> = {
  name: 'send-mail',
  run: ({ mailSender }, mail) => mailSender.sendMail(mail),
};
