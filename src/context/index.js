export { DialogContext, useDialog } from './DialogContext.js';
export { ServicesContext, useServices } from './ServicesContext.js';
export { SnackbarContext, useSnackbar } from './SnackbarContext.js';
