import type { Auth } from 'firebase-admin/auth';
import {
  onRequest,
  type HttpsFunction,
  type HttpsOptions,
  type Request,
} from 'firebase-functions/https';
import { error as logError } from 'firebase-functions/logger';
import type { Schema } from 'joi';

import { API_ERROR_STATUSES, ApiError, type ApiErrorReply } from '@/core/api/ApiError';
import type { Dependencies } from '@/functions/Dependencies';

import { getCallerAddress, verifyCaller } from './caller';

const DEFAULT_MAX_BODY_BYTES = 64 * 1024;

interface EndpointRequest<Body, UserId> {
  readonly body: Body;
  /** From the verified ID token. */
  readonly userId: UserId;
  readonly callerAddress: string;
}

interface Endpoint<Body, UserId> {
  /** Every key is required unless it is marked optional, and unknown keys are refused. */
  readonly schema: Schema<Body>;
  readonly maxBodyBytes?: number;
  /** Such as `memory` and `timeoutSeconds`. */
  readonly options?: HttpsOptions;
  /** Resolves to the JSON reply. An ApiError reaches the client; any other error is only logged. */
  handle(request: EndpointRequest<Body, UserId>): Promise<object>;
}

function parseBody<Body>(request: Request, schema: Schema<Body>): Body {
  const { value, error } = schema.validate(request.body, { presence: 'required' });
  if (error) throw new ApiError('invalidRequest', undefined, { cause: error.message });
  return value;
}

function toErrorReply(error: unknown): ApiErrorReply {
  if (!(error instanceof ApiError)) logError(error);
  const { code, message, cause } = error instanceof ApiError ? error : new ApiError('internal');
  return { error: { code, message, detail: typeof cause === 'string' ? cause : undefined } };
}

function createHttpsFunction<Body, UserId>(
  { schema, maxBodyBytes = DEFAULT_MAX_BODY_BYTES, options, handle }: Endpoint<Body, UserId>,
  identifyUser: (request: Request) => Promise<UserId>,
): HttpsFunction {
  return onRequest({ ...options }, async (request, response) => {
    try {
      if (request.method !== 'POST') {
        const cause = `method must be POST, got ${request.method}`;
        throw new ApiError('invalidRequest', undefined, { cause });
      }
      if (request.rawBody?.length > maxBodyBytes) throw new ApiError('tooLarge');
      const userId = await identifyUser(request);
      const body = parseBody(request, schema);
      response.json(await handle({ body, userId, callerAddress: getCallerAddress(request) }));
    } catch (error) {
      const reply = toErrorReply(error);
      response.status(API_ERROR_STATUSES[reply.error.code]).json(reply);
    }
  });
}

async function requireUserId(auth: Auth, request: Request): Promise<string> {
  const userId = await verifyCaller(auth, request);
  if (userId === null) throw new ApiError('unauthenticated');
  return userId;
}

/** A POST function with a JSON body, for signed-in users only. */
export function createEndpoint<Body>(
  { auth }: Pick<Dependencies, 'auth'>,
  endpoint: Endpoint<Body, string>,
): HttpsFunction {
  return createHttpsFunction(endpoint, (request) => requireUserId(auth, request));
}

/** Like `createEndpoint`, for anyone. `userId` is null without a valid ID token. */
export function createPublicEndpoint<Body>(
  { auth }: Pick<Dependencies, 'auth'>,
  endpoint: Endpoint<Body, string | null>,
): HttpsFunction {
  return createHttpsFunction(endpoint, (request) => verifyCaller(auth, request));
}
