import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { WebView, type WebViewNavigation } from 'react-native-webview';
import type { TerminalPageViewProps } from '@/services/terminal-page-view';
import { deviceModule } from '../../modules/device/src/device-module';
import page from '../../terminal-page/dist/page.json';

const SOURCE = { html: page.html };

// The library opens a URL outside this list in the browser without asking, so every URL has to
// reach isInitialPage.
const ALL_ORIGINS = ['*'];

function isInitialPage({ url }: Pick<WebViewNavigation, 'url'>): boolean {
  return url === 'about:blank';
}

export function WebViewTerminalPage({
  ref,
  onMessage,
  onTerminated,
}: TerminalPageViewProps): ReactElement {
  const webViewRef = useRef<WebView>(null);
  useImperativeHandle(
    ref,
    () => ({
      postMessage: (message) => webViewRef.current?.postMessage(message),
      focus: () => webViewRef.current?.requestFocus(),
      raiseKeyboard: () => void deviceModule.showSoftKeyboard?.(),
    }),
    [],
  );

  return (
    <WebView
      ref={webViewRef}
      source={SOURCE}
      style={styles.webView}
      onMessage={(event) => onMessage(event.nativeEvent.data)}
      onContentProcessDidTerminate={onTerminated}
      onRenderProcessGone={onTerminated}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={isInitialPage}
      setSupportMultipleWindows={false}
      domStorageEnabled={false}
      saveFormDataDisabled
      allowsLinkPreview={false}
      // An iPad would otherwise load the page in desktop mode, which overrides its viewport tag.
      contentMode="mobile"
      keyboardDisplayRequiresUserAction={false}
      hideKeyboardAccessoryView
      scrollEnabled={false}
      bounces={false}
      overScrollMode="never"
      automaticallyAdjustContentInsets={false}
      setBuiltInZoomControls={false}
      // The terminal has its own font size setting, and Android's text scale would multiply it.
      textZoom={100}
    />
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
});
