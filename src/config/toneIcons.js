/** The default icon of a banner, dialog or snackbar in each tone. */
export const TONE_ICONS = {
  primary: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
  info: 'information-circle',
  neutral: 'information-circle',
};
