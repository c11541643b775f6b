import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { defineSecret, defineString, projectID } from 'firebase-functions/params';
import { createFunctions } from './createFunctions';
import type { MailGateway } from './gateways/mail';
import { mailPushGateway } from './gateways/mailPush';
import { smtpGateway } from './gateways/smtp';
import type { Server } from './server';

const smtpUrl = defineSecret('SMTP_URL');
const mailFrom = defineString('MAIL_FROM', {
  description: 'The sender of all mail, such as Understudy <hello@example.com>',
});
const operatorEmail = defineString('OPERATOR_EMAIL', {
  description: 'Where reports and privacy questions go',
});

const app = initializeApp();

// Made on first use, since only the functions that send mail are given the secret.
let smtp: MailGateway | undefined;
const mail: MailGateway = {
  send: (...message) =>
    (smtp ??= smtpGateway({ url: smtpUrl.value(), from: mailFrom.value() })).send(...message),
};

function server(): Server {
  const base = {
    auth: getAuth(app),
    mail,
    pagesUrl: `https://us-central1-${projectID.value()}.cloudfunctions.net/pages`,
  };
  return {
    ...base,
    db: getFirestore(app),
    push: mailPushGateway(base),
    now: () => Promise.resolve(Date.now()),
    appUrl: 'understudy://',
    operatorEmail: operatorEmail.value(),
  };
}

module.exports = createFunctions({ server, secrets: [smtpUrl] });
