import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

// Expo's decoder supports UTF-8 only. The PDF and font libraries also request "latin1" and "ascii".
Object.assign(globalThis, { TextDecoder });
