import { createHmac } from 'node:crypto';

/** Without `secret`, a stored hash reveals neither a code nor an address, even by enumeration. */
export function computeKeyedHash(secret: string, ...parts: string[]): string {
  return createHmac('sha256', secret).update(JSON.stringify(parts)).digest('hex');
}
