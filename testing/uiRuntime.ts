import { Skia } from '@shopify/react-native-skia';
import { isSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** Holds a function that only `scheduleOnRN` may call. */
const REMOTE_FUNCTION = Symbol('remoteFunction');

const isSkiaObject = (value) => value === Skia || '__typename__' in value;

function scheduleFromUiRuntime(target, ...args) {
  const copies = copyToUiRuntime(args, 'the arguments of scheduleOnRN');
  scheduleOnRN(target[REMOTE_FUNCTION] ?? target, ...copies);
}

function createRemoteFunction(target, path: string) {
  const remoteFunction = () => {
    throw new Error(`${path} is not a worklet`);
  };
  return Object.assign(remoteFunction, { [REMOTE_FUNCTION]: target });
}

/** Evaluates the code that Babel generated for a phone, which sees only its own closure. */
function compileWorklet(worklet, path: string) {
  const [missingName] =
    Object.entries(worklet.__closure).find(([, each]) => each === undefined) ?? [];
  if (missingName) throw new Error(`${path} captured ${missingName} before it was defined`);
  const context = { __closure: copyToUiRuntime(worklet.__closure, path), _recur: null };
  context._recur = (0, eval)(`(${worklet.__initData.code}\n)`).bind(context);
  return context._recur;
}

const compiledWorklets = new WeakMap();

/**
 * Returns `value` as a phone's UI runtime receives it, and throws where react-native-worklets
 * would. Jest and the browser otherwise run a worklet as an ordinary function.
 */
export function copyToUiRuntime(value, path = 'value') {
  if (value === scheduleOnRN) return scheduleFromUiRuntime;
  if (typeof value === 'function') {
    if (!value.__workletHash) return createRemoteFunction(value, path);
    if (!compiledWorklets.has(value)) compiledWorklets.set(value, compileWorklet(value, path));
    return compiledWorklets.get(value);
  }
  if (typeof value !== 'object' || value === null) return value;
  if (isSharedValue(value) || isSkiaObject(value)) return value;
  if (Array.isArray(value)) return value.map((item) => copyToUiRuntime(item, `${path}[]`));
  if (Object.getPrototypeOf(value) !== Object.prototype) {
    throw new Error(`${path} is an instance of ${value.constructor.name}, which cannot be copied`);
  }
  return Object.fromEntries(
    Object.entries(value).map(([key, item]) => [key, copyToUiRuntime(item, `${path}.${key}`)]),
  );
}
