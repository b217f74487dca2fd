import { DEV_PORT_OFFSET, readPortOffset } from '../portOffset.js';
import { runMain } from './commandLine.js';
import { reloadStack } from './control.js';

runMain(async () => {
  await reloadStack(readPortOffset(DEV_PORT_OFFSET));
  console.log('The functions and rules are up to date.');
  return 0;
});
