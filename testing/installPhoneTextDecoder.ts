// The polyfill takes a global Buffer to mean Node's complete TextDecoder, but under Jest the
// decoder is Expo's. A phone has no Buffer, so the polyfill is loaded without it.
const nodeBuffer = globalThis.Buffer;
delete globalThis.Buffer;
jest.requireActual('@/utils/installTextDecoder');
globalThis.Buffer = nodeBuffer;
