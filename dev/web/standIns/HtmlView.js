import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

const VIEWPORT_WIDTH = /<meta name="viewport" content="width=([\d.]+)/;

// A phone's web view scales a fixed-width viewport to fit; an iframe does not.
const getFrameStyle = ({ html, layout }) => {
  const contentWidth = Number(html.match(VIEWPORT_WIDTH)?.[1] ?? layout.width);
  const scale = layout.width / contentWidth;
  return {
    position: 'absolute',
    width: contentWidth,
    height: layout.height / scale,
    border: 0,
    colorScheme: 'light',
    transform: `scale(${scale})`,
    transformOrigin: 'top left',
  };
};

const HtmlView = ({ html, accessibilityLabel, style }) => {
  const [layout, setLayout] = useState({ width: 0, height: 0 });

  return (
    <View
      style={[styles.container, style]}
      onLayout={event => setLayout(event.nativeEvent.layout)}
    >
      {layout.width > 0 && (
        <iframe
          title={accessibilityLabel}
          srcDoc={html}
          sandbox="allow-same-origin"
          tabIndex={0}
          style={getFrameStyle({ html, layout })}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { flexGrow: 1, overflow: 'hidden' },
});

export default HtmlView;
