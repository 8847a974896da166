import { Directory, File, Paths } from 'expo-file-system';
import { createRef, type ReactElement, type Ref } from 'react';
import type { WebView } from 'react-native-webview';
import { createStore, useStore } from 'zustand';

import { createId } from '@/utils/createId';

import { loadPageUri } from './loadPageUri';
import type { MediaWorkerHost, PageListener } from './MediaWorker';

/**
 * iOS lets a page read one directory, which must contain the page. So the page and its inputs are
 * copied into one directory of the cache.
 */
export function createWebViewHost(): MediaWorkerHost {
  const store = createStore<{ page: ReactElement | null }>(() => ({ page: null }));
  let hasClearedDirectory = false;

  function prepareDirectory(): Directory {
    const directory = new Directory(Paths.cache, 'media-worker');
    // Drops the inputs of earlier launches, and the page of an earlier version.
    if (!hasClearedDirectory && directory.exists) directory.delete();
    hasClearedDirectory = true;
    directory.create({ idempotent: true });
    return directory;
  }

  async function createPage(
    listener: PageListener,
    webViewRef: Ref<WebView>,
  ): Promise<ReactElement> {
    const { PageWebView } = await import('./PageWebView');
    const directory = prepareDirectory();
    const pageFile = new File(directory, 'page.html');
    await new File(await loadPageUri()).copy(pageFile, { overwrite: true });
    const props = { pageUri: pageFile.uri, directoryUri: directory.uri, listener, webViewRef };
    // A web view whose process has ended cannot be reused on Android.
    return <PageWebView key={createId()} {...props} />;
  }

  return {
    HostView: function HostView() {
      return useStore(store).page;
    },
    startPage(listener) {
      const webViewRef = createRef<WebView>();
      let isStopped = false;
      createPage(listener, webViewRef).then((page) => {
        if (!isStopped) store.setState({ page });
      }, listener.onExit);
      return {
        send: (text) => webViewRef.current?.postMessage(text),
        stop() {
          isStopped = true;
          store.setState({ page: null });
        },
      };
    },
    async addInput(uri) {
      const file = new File(prepareDirectory(), createId());
      await new File(uri).copy(file);
      return {
        url: file.name,
        async remove() {
          if (file.exists) file.delete();
        },
      };
    },
  };
}
