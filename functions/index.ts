import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { setGlobalOptions } from 'firebase-functions/options';
import { defineSecret, defineString } from 'firebase-functions/params';

import { createFunctions } from './createFunctions';
import { createSmtpMailer } from './mail/createSmtpMailer';

const codeSecret = defineSecret('CODE_SECRET');
const smtpUrl = defineSecret('SMTP_URL');
const mailFrom = defineString('MAIL_FROM', { description: 'The sender of sign-in codes' });

setGlobalOptions({ region: 'us-central1', maxInstances: 20, secrets: [codeSecret, smtpUrl] });
initializeApp();

export = createFunctions({
  auth: getAuth(),
  firestore: getFirestore(),
  mailer: createSmtpMailer(() => ({ url: smtpUrl.value(), from: mailFrom.value() })),
  // No store is connected, so no receipt is genuine. See docs/deployment.md.
  receiptVerifier: { verifyReceipt: async () => null },
  getCodeSecret: () => codeSecret.value(),
  now: Date.now,
});
