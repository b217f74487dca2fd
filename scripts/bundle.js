// Usage: npm run bundle [-- android ios functions]
import { bundleApp } from './bundle/bundleApp.js';
import { stageFunctions } from './bundle/stageFunctions.js';

const BUILDERS = {
  android: () => bundleApp('android'),
  ios: () => bundleApp('ios'),
  functions: stageFunctions,
};

const buildTargets = async targets => {
  const unknownTarget = targets.find(
    target => !Object.hasOwn(BUILDERS, target),
  );
  if (unknownTarget) {
    throw new Error(
      `Unknown target "${unknownTarget}": expected android, ios or functions.`,
    );
  }
  for (const target of targets) {
    console.log(`${target}: building`);
    console.log(`${target}: ${await BUILDERS[target]()}`);
  }
};

const requestedTargets = process.argv.slice(2);

buildTargets(
  requestedTargets.length > 0 ? requestedTargets : Object.keys(BUILDERS),
).catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
