import Joi from 'joi';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const MIN_PASSWORD_LENGTH = 8;

// The app's forms and the functions validate with the same schemas.

export const EMAIL_SCHEMA = Joi.string().trim().lowercase().email({ tlds: false }).messages({
  'string.empty': 'Enter your e-mail address.',
  '*': 'Enter an address like name@example.com.',
});

export const CODE_SCHEMA = Joi.string()
  .replace(/\D/g, '')
  .length(CODE_LENGTH)
  .messages({ '*': `Enter the ${CODE_LENGTH} digits from the e-mail.` });

export const PASSWORD_SCHEMA = Joi.string().messages({ '*': 'Enter your password.' });

export const NEW_PASSWORD_SCHEMA = Joi.string()
  .min(MIN_PASSWORD_LENGTH)
  .messages({ '*': `Use at least ${MIN_PASSWORD_LENGTH} characters.` });

export interface CodeVerifyReply {
  readonly customToken: string;
  /** The account had a password that was set without proof of owning the address. */
  readonly wasPasswordRemoved: boolean;
}
