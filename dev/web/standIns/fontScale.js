// Simulates the phone's text size setting, which react-native-web lacks: it
// always reports a fontScale of 1 and writes font sizes in pixels.
import { Dimensions } from 'react-native';
import { getMaxFontScale } from '../../../src/theme/index.js';
import {
  getDeviceSetting,
  subscribeToDeviceSetting,
} from '../deviceSettings.js';

// Inline sizes stay as they are. Only icons and avatars have them, and neither
// scales on a phone.
const scaleStyleRules = () => {
  const rules = [...document.styleSheets]
    .flatMap(sheet => [...sheet.cssRules])
    .filter(rule => rule instanceof CSSStyleRule);

  for (const { style } of rules) {
    if (style.fontSize.endsWith('px')) {
      // The maxFontSizeMultiplier that the app's Text sets.
      const maxScale = getMaxFontScale(parseFloat(style.fontSize));
      style.setProperty('--text-scale', `min(var(--font-scale), ${maxScale})`);
      style.fontSize = `calc(${style.fontSize} * var(--text-scale))`;
    }
    if (style.lineHeight.endsWith('px')) {
      style.lineHeight = `calc(${style.lineHeight} * var(--text-scale))`;
    }
  }
};

const reportFontScale = () => {
  Dimensions.get('window').fontScale = Number(getDeviceSetting('fontScale'));
};

/** Call before the first render, so that its listener precedes the app's. */
export const simulateFontScale = () => {
  // A themed style sheet adds its rules when a component first renders.
  const renderObserver = new MutationObserver(scaleStyleRules);

  const applySetting = () => {
    const fontScale = Number(getDeviceSetting('fontScale'));
    document.body.style.setProperty('--font-scale', fontScale);
    if (fontScale === 1) {
      renderObserver.disconnect();
    } else {
      scaleStyleRules();
      renderObserver.observe(document.body, {
        subtree: true,
        childList: true,
        attributeFilter: ['class'],
      });
    }
    // Makes Dimensions emit a change, as it does on a phone.
    window.visualViewport.dispatchEvent(new Event('resize'));
  };

  Dimensions.addEventListener('change', reportFontScale);
  subscribeToDeviceSetting('fontScale', applySetting);
  applySetting();
};
