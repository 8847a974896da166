import { API_ERROR_STATUSES, ApiError, type ApiErrorReply } from '@/core/api/ApiError';
import type { Authentication } from '@/services/auth/Authentication';

import type { FunctionsClient } from './FunctionsClient';

const DEFAULT_TIMEOUT_MS = 20_000;

async function postJson(
  url: string,
  body: object,
  idToken: string | undefined,
  timeoutMs: number,
): Promise<{ isOk: boolean; reply: unknown }> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const response = await fetch(url, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        ...(idToken && { Authorization: `Bearer ${idToken}` }),
      },
      body: JSON.stringify(body),
      signal: controller.signal,
    });
    // The platform answers in plain text for a function that crashes, such as out of memory.
    if (response.status === API_ERROR_STATUSES.internal) return { isOk: false, reply: null };
    return { isOk: response.ok, reply: await response.json() };
  } catch (error) {
    // Includes a reply that is not JSON, such as the page of a captive portal.
    throw new ApiError('unreachable', undefined, { cause: error });
  } finally {
    clearTimeout(timer);
  }
}

function toApiError(reply: unknown): ApiError {
  const error = (reply as Partial<ApiErrorReply> | null)?.error;
  if (!error || !(error.code in API_ERROR_STATUSES)) return new ApiError('internal');
  return new ApiError(error.code, error.message, { cause: error.detail });
}

export function createFunctionsClient(
  baseUrl: string,
  auth: Pick<Authentication, 'getIdToken'>,
): FunctionsClient {
  return {
    async callFunction(name, body, { timeoutMs = DEFAULT_TIMEOUT_MS, userId } = {}) {
      const token = await auth.getIdToken();
      if (userId !== undefined && userId !== token?.userId) throw new ApiError('unauthenticated');
      const { isOk, reply } = await postJson(`${baseUrl}/${name}`, body, token?.idToken, timeoutMs);
      if (!isOk) throw toApiError(reply);
      return reply;
    },
  };
}
