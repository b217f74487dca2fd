@import './fonts.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

/* Phones have overlay scroll bars and no browser focus ring on text fields. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* Tab labels set allowFontScaling={false}, which react-native-web ignores. */
[role='tab'] {
  --font-scale: 1;
}

/*
 * env(safe-area-inset-*) is always 0 in an iframe, so inside the phone frame
 * an element padded by those variables gets the frame's insets instead.
 */
.framed [style*='safe-area-inset-top'] {
  padding-top: 50px !important;
  padding-bottom: 28px !important;
}
