// ESLint bans these in our code. Node has them all, so tests cannot find a library's use.
const MISSING_API =
  /\b(structuredClone|toSorted|(Object|Map)\.groupBy|Array\.fromAsync|crypto\.(randomUUID|subtle)|Iterator\.(from|prototype)|Intl\.(DisplayNames|ListFormat|Locale|PluralRules|RelativeTimeFormat|Segmenter|supportedValuesOf))\b/g;

const COMMENT_LINE = /^\s*(\/\/|\/?\*).*$/gm;

// Uses that are guarded or unreachable, by package.
const REVIEWED_USES = {
  // In generateSHA256Hash, which Auth and Functions do not call.
  '@firebase/util': ['crypto.subtle'],
  // Both test for it first.
  'react-hook-form': ['crypto.randomUUID'],
  uuid: ['crypto.randomUUID'],
  // Its own implementation.
  'react-native': ['structuredClone'],
};

const getPackageName = path =>
  path.match(/.*node_modules\/((?:@[^/]+\/)?[^/]+)/)?.[1];

const listUnreviewedUses = ({ path, source }) => {
  const reviewedApis = REVIEWED_USES[getPackageName(path)] ?? [];
  const apis = new Set(source.replace(COMMENT_LINE, '').match(MISSING_API));
  return [...apis]
    .filter(api => !reviewedApis.includes(api))
    .map(api => `${path}: ${api}`);
};

/** Throws if a bundled module names an API that Hermes lacks. */
export const checkHermesSupport = modules => {
  const uses = modules.flatMap(listUnreviewedUses);
  if (uses.length > 0) {
    throw new Error(
      [
        'Hermes lacks these APIs. Add a polyfill to src/device/polyfills.js or, if the use is safe, list it in scripts/bundle/checkHermesSupport.js.',
        ...uses,
      ].join('\n'),
    );
  }
};
