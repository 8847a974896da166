import { customAlphabet } from 'nanoid/non-secure';

/** Lower case only, because ids name files on case-insensitive file systems. */
export const createId: () => string = customAlphabet('0123456789abcdefghijklmnopqrstuvwxyz', 14);
