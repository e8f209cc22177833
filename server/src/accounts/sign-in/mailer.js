import { APP_NAME } from '@hereabouts/core/product';
import { SECOND } from '@hereabouts/core/time';
import nodemailer from 'nodemailer';
import { isLoopback } from '../../config.js';

// Somebody is waiting at the sign-in page for this.
const PATIENCE = 15 * SECOND;

/** Off loopback it insists on TLS, and nothing in the URL can turn that off. */
export function smtpTransport({ SMTP_URL, MAIL_FROM, PUBLIC_URL }) {
  const nearby = isLoopback(new URL(SMTP_URL).hostname);
  return nodemailer.createTransport(
    {
      url: SMTP_URL,
      // A relay on this machine seldom has a certificate for `localhost`, and nobody is in between to listen.
      ignoreTLS: nearby,
      requireTLS: !nearby,
      dnsTimeout: PATIENCE,
      connectionTimeout: PATIENCE,
      greetingTimeout: PATIENCE,
      socketTimeout: PATIENCE,
    },
    {
      from: MAIL_FROM ?? {
        name: APP_NAME,
        address: `no-reply@${PUBLIC_URL ? new URL(PUBLIC_URL).hostname : 'localhost'}`,
      },
    },
  );
}

export function createSmtpMailer(config) {
  const transport = smtpTransport(config);
  // As an object, the recipient is one address and is never parsed as a list.
  return { send: ({ to, subject, text }) => transport.sendMail({ to: { name: '', address: to }, subject, text }) };
}
