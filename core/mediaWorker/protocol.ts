import Joi from 'joi';

/** The largest number of bytes that one message carries, before base64. */
export const MAX_PART_BYTE_COUNT = 512 * 1024;

/** One type of request. The page validates its params, and the app validates its result. */
export interface MediaRequest<Params, Result> {
  readonly type: string;
  readonly paramsSchema: Joi.Schema<Params>;
  readonly resultSchema: Joi.Schema<Result>;
  /** The longest time without a message from the page, after which the page is restarted. */
  readonly timeoutMs: number;
}

export type AppMessage =
  | { kind: 'request'; id: number; type: string; params: unknown; base64?: string }
  /** The app has consumed a part, so the page may send the next. */
  | { kind: 'acknowledge'; id: number }
  | { kind: 'cancel'; id: number };

export type PageMessage =
  | { kind: 'part'; id: number; base64: string }
  | { kind: 'progress'; id: number; fraction: number }
  | { kind: 'result'; id: number; result: unknown }
  | { kind: 'error'; id: number; message: string; isUserFacing: boolean };

function createMessageSchema(kind: string, keys: Joi.SchemaMap = {}): Joi.ObjectSchema {
  return Joi.object({ kind: Joi.valid(kind), id: Joi.number().integer(), ...keys });
}

const APP_MESSAGE_SCHEMA = Joi.alternatives<AppMessage>(
  createMessageSchema('request', {
    type: Joi.string(),
    params: Joi.any(),
    base64: Joi.string().allow('').optional(),
  }),
  createMessageSchema('acknowledge'),
  createMessageSchema('cancel'),
);

const PAGE_MESSAGE_SCHEMA = Joi.alternatives<PageMessage>(
  createMessageSchema('part', { base64: Joi.string() }),
  createMessageSchema('progress', { fraction: Joi.number().min(0).max(1) }),
  createMessageSchema('result', { result: Joi.any() }),
  createMessageSchema('error', { message: Joi.string().allow(''), isUserFacing: Joi.boolean() }),
);

/** Throws unless `value` matches `schema`. Every key is required unless it is marked optional. */
export function validateValue<T>(value: unknown, schema: Joi.Schema<T>): T {
  const { error } = schema.validate(value, { presence: 'required', convert: false });
  if (error) throw new TypeError(`Invalid media worker message: ${error.message}`);
  return value as T;
}

export function parseAppMessage(text: string): AppMessage {
  return validateValue(JSON.parse(text), APP_MESSAGE_SCHEMA);
}

export function parsePageMessage(text: string): PageMessage {
  return validateValue(JSON.parse(text), PAGE_MESSAGE_SCHEMA);
}
