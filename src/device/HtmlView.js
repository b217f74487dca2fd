import { useReducer } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

// A URL outside this list is opened in the browser instead of being blocked.
const ALL_ORIGINS = ['*'];

const isInlineDocument = request => request.url === 'about:blank';

/** Shows self-contained HTML, with no scripts and no navigation. */
const HtmlView = ({ html, accessibilityLabel, style }) => {
  // The view stays blank after the system ends its content process.
  const [mountCount, remount] = useReducer(count => count + 1, 0);

  return (
    <WebView
      key={mountCount}
      source={{ html }}
      accessibilityLabel={accessibilityLabel}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={isInlineDocument}
      javaScriptEnabled={false}
      dataDetectorTypes={['none']}
      allowsLinkPreview={false}
      textZoom={100}
      onContentProcessDidTerminate={remount}
      onRenderProcessGone={remount}
      containerStyle={style}
      style={styles.webView}
    />
  );
};

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
});

export default HtmlView;
