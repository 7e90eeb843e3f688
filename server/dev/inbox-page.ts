import escapeHtml from 'escape-html';
import type { FastifyInstance } from 'fastify';
import type { Mail } from '../src/adapters/mail-sender.ts';
import type { PushMessage } from '../src/adapters/push-sender.ts';

function renderMessage(recipient: string, title: string, text: string): string {
  const linkedText = escapeHtml(text).replace(/https?:\/\/\S+/g, '<a href="$&">$&</a>');
  return `<article><h2>${escapeHtml(title)}</h2><small>To ${escapeHtml(recipient)}</small><p>${linkedText}</p></article>`;
}

/** Shows the emails and pushes that production would have sent, newest first. */
export function registerInboxPage(server: FastifyInstance, mails: Mail[], pushMessages: PushMessage[]): void {
  server.get('/dev/inbox', (_request, reply) => {
    const mailArticles = mails.toReversed().map(({ to, subject, text }) => renderMessage(to, subject, text));
    const pushArticles = pushMessages.toReversed().map(({ pushId, title, body }) => renderMessage(pushId, title, body));
    return reply.type('text/html; charset=utf-8').send(`<!doctype html>
      <title>Inbox</title>
      <style>body { font-family: system-ui; max-width: 50rem; margin: auto } p { white-space: pre-wrap }</style>
      <h1>Emails (${mails.length})</h1>${mailArticles.join('')}
      <h1>Pushes (${pushMessages.length})</h1>${pushArticles.join('')}`);
  });
}
