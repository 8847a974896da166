import type { Page } from '@playwright/test';
import { copyFile, mkdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import config from '@/playwright.config';
import { createMediaWorker } from '@/services/mediaWorker/createMediaWorker';
import type { MediaWorker, PageListener } from '@/services/mediaWorker/MediaWorker';
import { createId } from '@/utils/createId';

const PAGE_PATH = join(__dirname, '../../assets/generated/mediaWorker.html');

const { launchOptions } = config.use;

/** For `test.use`. The switch is the WebView's `allowFileAccessFromFileURLs`. */
export const FILE_ACCESS_OPTIONS = {
  launchOptions: {
    ...launchOptions,
    args: [...launchOptions.args, '--allow-file-access-from-files'],
  },
};

/** Runs the built page from a file: URL in `directory`, beside its inputs, as a phone does. */
export async function createFileMediaWorker(page: Page, directory: string): Promise<MediaWorker> {
  let currentListener: PageListener;
  const pagePath = join(directory, 'page.html');
  await mkdir(directory, { recursive: true });
  await copyFile(PAGE_PATH, pagePath);
  await page.exposeFunction('sendToApp', (text: string) => currentListener.onMessage(text));
  await page.addInitScript(
    'window.ReactNativeWebView = { postMessage: (text) => sendToApp(text) }',
  );
  return createMediaWorker({
    HostView: () => null,
    async addInput(uri) {
      const url = createId();
      await copyFile(fileURLToPath(uri), join(directory, url));
      return { url, remove: () => rm(join(directory, url)) };
    },
    startPage(listener) {
      currentListener = listener;
      page.goto(pathToFileURL(pagePath).href).then(listener.onLoad, listener.onExit);
      return {
        // As react-native-webview does on Android.
        send: (data) =>
          void page
            .evaluate((data) => document.dispatchEvent(new MessageEvent('message', { data })), data)
            .catch(listener.onExit),
        stop: () => undefined,
      };
    },
  });
}
