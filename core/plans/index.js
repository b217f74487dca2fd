export {
  EMPTY_USAGE,
  FREE_ENTITLEMENT,
  FREE_LIMITS,
  getRemainingAllowance,
  isPro,
} from './allowance.js';
export { exportEventsSchema, MAX_EXPORT_EVENTS } from './exportEvents.js';
export {
  APP_ID,
  findPlanId,
  getAccountToken,
  PRODUCT_IDS,
} from './products.js';
