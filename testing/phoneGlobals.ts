import { TextDecoder as ExpoTextDecoder } from 'expo/src/winter/TextDecoder';

const splitNames = (names: string) => names.trim().split(/\s+/);

const HERMES_GLOBALS = splitNames(`
  AggregateError Array ArrayBuffer BigInt BigInt64Array BigUint64Array Boolean DataView Date Error
  EvalError Float32Array Float64Array Function Infinity Int16Array Int32Array Int8Array Intl JSON
  Map Math NaN Number Object Promise Proxy RangeError ReferenceError Reflect RegExp Set String
  Symbol SyntaxError TextEncoder TypeError URIError Uint16Array Uint32Array Uint8Array
  Uint8ClampedArray WeakMap WeakRef WeakSet atob btoa decodeURI decodeURIComponent encodeURI
  encodeURIComponent escape eval globalThis isFinite isNaN parseFloat parseInt undefined unescape
`);
const REACT_NATIVE_AND_EXPO_GLOBALS = splitNames(`
  AbortController AbortSignal Blob DOMException ErrorUtils Event EventTarget File FileReader
  FormData Headers ReadableStream Request Response TextDecoder TextDecoderStream TextEncoderStream
  URL URLSearchParams WebSocket XMLHttpRequest alert cancelAnimationFrame cancelIdleCallback
  clearImmediate clearInterval clearTimeout console expo fetch global navigator performance process
  queueMicrotask requestAnimationFrame requestIdleCallback self setImmediate setInterval setTimeout
  structuredClone window
`);
const PHONE_GLOBALS = new Set([...HERMES_GLOBALS, ...REACT_NATIVE_AND_EXPO_GLOBALS]);

/** Methods that Node has and that not every supported Hermes does. */
const MISSING_MEMBERS: [object, string[]][] = [
  [Array, ['fromAsync']],
  [Array.prototype, ['toSorted']],
  [ArrayBuffer.prototype, ['resize', 'transfer']],
  // React Native's polyfill predates this method.
  [AbortSignal.prototype, ['throwIfAborted']],
  [Object.getPrototypeOf(Uint8Array.prototype), ['toSorted', 'toReversed', 'with']],
  [Intl, ['DisplayNames', 'ListFormat', 'PluralRules', 'RelativeTimeFormat', 'Segmenter']],
];

/** The globals that Node adds. Those of Jest and of the native modules' mocks are not among them. */
function getNodeGlobalNames(): string[] {
  const vm = jest.requireActual('node:vm');
  return vm.runInThisContext('Object.getOwnPropertyNames(globalThis)');
}

/**
 * Runs `task` with only the globals of Hermes, React Native and Expo, as before the app's entry:
 * no Buffer, WebAssembly or crypto, and a TextDecoder for UTF-8 only. `task` must load the code
 * under test itself, with `jest.requireActual`, so that its module scope is covered too.
 */
export async function runWithPhoneGlobals<Result>(task: () => Promise<Result>) {
  const restorers: (() => void)[] = [];

  function removeProperty(owner: object, name: string) {
    const descriptor = Object.getOwnPropertyDescriptor(owner, name);
    if (!descriptor?.configurable) return;
    delete owner[name];
    restorers.push(() => Object.defineProperty(owner, name, descriptor));
  }

  for (const name of getNodeGlobalNames()) {
    if (!PHONE_GLOBALS.has(name) && !name.startsWith('_')) removeProperty(globalThis, name);
  }
  for (const [owner, names] of MISSING_MEMBERS) {
    names.forEach((name) => removeProperty(owner, name));
  }
  removeProperty(globalThis, 'TextDecoder');
  Object.assign(globalThis, { TextDecoder: ExpoTextDecoder });

  try {
    return await task();
  } finally {
    restorers.forEach((restore) => restore());
  }
}

/** Runs `task` as a phone does once index.ts has installed its polyfill. */
export function runAfterEntry<Result>(task: () => Promise<Result>) {
  return runWithPhoneGlobals(() => {
    jest.isolateModules(() => jest.requireActual('@/utils/installTextDecoder'));
    return task();
  });
}
