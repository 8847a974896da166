import { createDispatcher } from './createDispatcher';
import { ROUTES } from './routes';

declare const ReactNativeWebView: { postMessage(text: string): void };

const dispatch = createDispatcher(ROUTES, (text) => ReactNativeWebView.postMessage(text));

// react-native-webview dispatches on `window` on iOS, and on `document`, without bubbling, on
// Android. The capture phase sees both.
window.addEventListener('message', (event) => dispatch(event.data), { capture: true });
