import { useRef } from 'react';
import { WebView, type WebViewProps } from 'react-native-webview';
import { isWebUrl, upgradeToHttps } from '../../shared/lib';
import type { WebPageProps } from '../../shared/ports';

// The library opens a URL outside `originWhitelist` in another app, without asking the callback.
const ALL_ORIGINS = ['*'];

const isNavigationAllowed: WebViewProps['onShouldStartLoadWithRequest'] = ({ url, isTopFrame }) => {
  // iOS also asks about inline frames, which start as about:blank or about:srcdoc.
  const isInlineFrame = isTopFrame === false && url.startsWith('about:');
  return isWebUrl(url) || isInlineFrame;
};

export function WebPage({ url, onUrlChange, onProgress, onError }: WebPageProps) {
  const webViewRef = useRef<WebView>(null);

  // Android does not pass the initial URL to `onShouldStartLoadWithRequest`.
  if (!isWebUrl(url)) {
    throw new Error('WebPage requires an http(s) url');
  }

  function openInCurrentWindow(targetUrl: string): void {
    if (isWebUrl(targetUrl)) {
      const urlLiteral = JSON.stringify(upgradeToHttps(targetUrl));
      webViewRef.current?.injectJavaScript(`location.assign(${urlLiteral}); true;`);
    }
  }

  function reportProcessExit(): void {
    onError(new Error('The web content process exited'));
  }

  return (
    <WebView
      ref={webViewRef}
      source={{ uri: upgradeToHttps(url) }}
      incognito
      allowFileAccess={false}
      allowsBackForwardNavigationGestures
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={isNavigationAllowed}
      onOpenWindow={({ nativeEvent }) => openInCurrentWindow(nativeEvent.targetUrl)}
      onNavigationStateChange={(navigation) => {
        if (isWebUrl(navigation.url)) {
          onUrlChange(navigation.url);
        }
      }}
      onLoadProgress={({ nativeEvent }) => onProgress(nativeEvent.progress)}
      onError={({ nativeEvent }) => onError(new Error(nativeEvent.description))}
      onRenderProcessGone={reportProcessExit}
      onContentProcessDidTerminate={reportProcessExit}
    />
  );
}
