/** A failure that the developer can fix. Printed as one line, with no stack. */
export default class StartupError extends Error {}
