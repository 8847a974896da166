import { loadPageUri } from '@/services/mediaWorker/loadPageUri';
import type { MediaWorkerHost } from '@/services/mediaWorker/MediaWorker';

import { waitWhileStalled, type PreviewControls } from './previewControls';

/** Runs the media worker's page in an iframe, with the bridge that react-native-webview injects. */
export function createIframeHost(controls: PreviewControls): MediaWorkerHost {
  return {
    HostView: () => null,
    // The preview's files have blob: URLs, which a page of the same origin reads directly.
    async addInput(uri) {
      await waitWhileStalled(controls);
      return { url: uri, remove: async () => undefined };
    },
    startPage(listener) {
      const iframe = document.createElement('iframe');
      iframe.style.cssText = 'position: fixed; width: 2px; height: 2px; visibility: hidden';
      iframe.onload = () => {
        const ReactNativeWebView = { postMessage: listener.onMessage };
        Object.assign(iframe.contentWindow ?? {}, { ReactNativeWebView });
        listener.onLoad();
      };
      loadPageUri().then((uri) => {
        iframe.src = uri;
        document.body.append(iframe);
      }, listener.onExit);
      return {
        send: (text) => iframe.contentWindow?.postMessage(text),
        stop: () => iframe.remove(),
      };
    },
  };
}
