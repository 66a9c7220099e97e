import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import { useModelPage } from '../../../model-viewer/useModelPage';
import type { ModelViewProps } from '../../device/viewers';
import { isPageUrl, preparePage, type PageLocation } from './preparePage';

export function ModelView(props: ModelViewProps) {
  const webView = useRef<WebView>(null);
  const [page, setPage] = useState<PageLocation>();
  const receive = useModelPage(props, message => webView.current?.postMessage(message));
  const reportFailure = useEffectEvent(props.onError);

  useEffect(() => {
    preparePage().then(setPage, () => reportFailure());
  }, []);

  if (!page) {
    return null;
  }
  return (
    <WebView
      ref={webView}
      source={{ uri: page.uri }}
      // The default list lacks file://, and whatever is off the list gets opened in another app.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={request => isPageUrl(request.url)}
      allowFileAccess
      allowFileAccessFromFileURLs
      allowingReadAccessToURL={page.readableFolderUri}
      onMessage={event => receive(event.nativeEvent.data)}
      onError={props.onError}
      onRenderProcessGone={props.onError}
      onContentProcessDidTerminate={props.onError}
      scrollEnabled={false}
      setBuiltInZoomControls={false}
      style={styles.page}
    />
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: 'transparent' },
});
