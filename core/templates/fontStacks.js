// Each stack names an iOS system font, then an Android one. Bundled fonts are
// not used: both phones print on page load without waiting for them.
export const FONT_STACKS = {
  sans: '"Helvetica Neue", Roboto, sans-serif',
  humanist: '"Avenir Next", "Noto Sans", Roboto, sans-serif',
  condensed:
    '"Avenir Next Condensed", "Roboto Condensed", sans-serif-condensed, sans-serif',
  serif: '"Iowan Old Style", "Noto Serif", serif',
  displaySerif: 'Didot, "Noto Serif Display", "Noto Serif", serif',
  monospace: 'Menlo, "Droid Sans Mono", "Noto Sans Mono", monospace',
};
