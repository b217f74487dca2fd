import { FREE_LIMITS } from '@chalkbill/core';

/** Returns null under Pro. */
export const describeRemainingExports = ({ isPro, remainingExports }) =>
  isPro
    ? null
    : `${remainingExports} of ${FREE_LIMITS.exports} free sends and exports left`;
