import { act, render, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';

import { createWebViewHost } from './createWebViewHost';
import { loadPageUri } from './loadPageUri';

const mockPostMessage = jest.fn();

jest.mock('./loadPageUri');
jest.mock('react-native-webview', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  function WebView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ postMessage: mockPostMessage }));
    return createElement('WebView', { testID: 'web-view', ...props });
  }
  return { WebView };
});

const queryWebView = () => screen.queryByTestId('web-view', { includeHiddenElements: true });

function createFile(name, text) {
  const file = new File(Paths.document, name);
  file.write(text);
  return file;
}

async function startHost() {
  jest.mocked(loadPageUri).mockResolvedValue(createFile('bundled.html', 'page').uri);
  const host = createWebViewHost();
  const listener = { onLoad: jest.fn(), onMessage: jest.fn(), onExit: jest.fn() };
  render(<host.HostView />);
  const connection = host.startPage(listener);
  await waitFor(() => expect(queryWebView()).not.toBeNull(), { timeout: 30_000 });
  return { host, listener, connection, props: queryWebView().props };
}

it('mounts no web view before the first use', () => {
  const { HostView } = createWebViewHost();
  render(<HostView />);
  expect(queryWebView()).toBeNull();
});

it('loads a copy of the page from the one directory that it may read', async () => {
  const { props } = await startHost();
  expect(await new File(props.source.uri).text()).toBe('page');
  expect(props.source.uri.startsWith(props.allowingReadAccessToURL)).toBe(true);
});

it('copies an input beside the page', async () => {
  const { host, props } = await startHost();
  const { url } = await host.addInput(createFile('plan.pdf', 'plan').uri);
  expect(await new File(props.allowingReadAccessToURL, url).text()).toBe('plan');
});

it('passes messages both ways', async () => {
  const { listener, connection, props } = await startHost();
  connection.send('request');
  props.onMessage({ nativeEvent: { data: 'result' } });
  expect(mockPostMessage).toHaveBeenCalledWith('request');
  expect(listener.onMessage).toHaveBeenCalledWith('result');
});

it.each(['onContentProcessDidTerminate', 'onRenderProcessGone'])(
  'reports %s as an exit',
  async (name) => {
    const { listener, props } = await startHost();
    props[name]();
    expect(listener.onExit).toHaveBeenCalled();
  },
);

it('unmounts the web view when the page is stopped', async () => {
  const { connection } = await startHost();
  act(() => connection.stop());
  expect(queryWebView()).toBeNull();
});
