import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { CODE_SECRET, getEmulatorPorts, getPreviewPort } from '@/dev/emulators/emulatorAddresses';
import { verifyFakeReceipt } from '@/dev/fakes/fakeReceipts';
import { createFunctions } from '@/functions/createFunctions';
import { createSmtpMailer } from '@/functions/mail/createSmtpMailer';

initializeApp();

export = createFunctions({
  auth: getAuth(),
  firestore: getFirestore(),
  mailer: createSmtpMailer(() => ({
    url: `smtp://127.0.0.1:${getEmulatorPorts(getPreviewPort()).smtp}`,
    from: 'Plumbleaf <codes@plumbleaf.test>',
  })),
  receiptVerifier: { verifyReceipt: verifyFakeReceipt },
  getCodeSecret: () => CODE_SECRET,
  now: Date.now,
});
