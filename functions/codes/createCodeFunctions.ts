import type { HttpsFunction } from 'firebase-functions/https';
import Joi from 'joi';

import {
  CODE_LIFETIME_MINUTES,
  CODE_SCHEMA,
  EMAIL_SCHEMA,
  type CodeVerifyReply,
} from '@/core/account/credentials';
import { ApiError } from '@/core/api/ApiError';
import type { Dependencies } from '@/functions/Dependencies';
import { createPublicEndpoint } from '@/functions/http/createEndpoint';
import type { Mail } from '@/functions/mail/Mailer';

import { claimAccount } from './claimAccount';
import { recordSend } from './recordSend';
import { consumeCode, issueCode } from './signInCodes';

const REFUSAL_MESSAGES = {
  wrong: "That code isn't right. Check the latest e-mail and try again.",
  expired: 'That code no longer works. Send a new one.',
};

function createCodeMail(email: string, code: string): Mail {
  return {
    to: email,
    subject: `${code} is your Plumbleaf code`,
    text: [
      `Enter this code in Plumbleaf: ${code}`,
      `It works once, for ${CODE_LIFETIME_MINUTES} minutes.`,
      "If you didn't ask for it, you can ignore this e-mail.",
    ].join('\n\n'),
  };
}

export function createCodeFunctions(dependencies: Dependencies): Record<string, HttpsFunction> {
  const { auth, mailer } = dependencies;
  return {
    // Never looks the account up, so neither the reply nor its timing reveals whether one exists.
    codeRequest: createPublicEndpoint(dependencies, {
      schema: Joi.object<{ email: string }>({ email: EMAIL_SCHEMA }),
      async handle({ body: { email }, callerAddress }) {
        await recordSend(dependencies, { email, caller: callerAddress });
        await mailer.sendMail(createCodeMail(email, await issueCode(dependencies, email)));
        return {};
      },
    }),
    codeVerify: createPublicEndpoint(dependencies, {
      schema: Joi.object<{ email: string; code: string }>({
        email: EMAIL_SCHEMA,
        code: CODE_SCHEMA,
      }),
      async handle({ body: { email, code }, userId: callerUserId }): Promise<CodeVerifyReply> {
        const result = await consumeCode(dependencies, email, code);
        if (result !== 'accepted') throw new ApiError('forbidden', REFUSAL_MESSAGES[result]);
        const { userId, wasPasswordRemoved } = await claimAccount(auth, email, callerUserId);
        return { customToken: await auth.createCustomToken(userId), wasPasswordRemoved };
      },
    }),
  };
}
