import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';

import { UserFacingError } from '@/utils/UserFacingError';

import type { PageListener } from './MediaWorker';

export interface PageWebViewProps {
  readonly pageUri: string;
  readonly directoryUri: string;
  readonly listener: PageListener;
  readonly webViewRef: Ref<WebView>;
}

export function PageWebView(props: PageWebViewProps): ReactElement {
  const { pageUri, directoryUri, listener, webViewRef } = props;
  const reportProcessExit = (): void =>
    listener.onExit(
      new UserFacingError('This device ran out of memory. Close other apps and try again.'),
    );
  return (
    <View style={styles.container} aria-hidden>
      <WebView
        ref={webViewRef}
        source={{ uri: pageUri }}
        originWhitelist={['file://*']}
        allowFileAccess
        allowFileAccessFromFileURLs
        allowingReadAccessToURL={directoryUri}
        onLoad={() => listener.onLoad()}
        onMessage={({ nativeEvent }) => listener.onMessage(nativeEvent.data)}
        onError={({ nativeEvent }) => listener.onExit(new Error(nativeEvent.description))}
        onContentProcessDidTerminate={reportProcessExit}
        onRenderProcessGone={reportProcessExit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Both systems throttle a web view that has no size. The app's screens cover this one.
  container: { position: 'absolute', width: 2, height: 2, pointerEvents: 'none' },
});
