import { UserFacingError } from '../errors/index.js';
import { computeTotals } from '../money/index.js';

/** Returns the totals of `document`, or null after adding the cause to the zod `context`. */
export const checkTotals = (document, context) => {
  try {
    return computeTotals(document);
  } catch (error) {
    if (!(error instanceof UserFacingError)) {
      throw error;
    }
    const field = error.code === 'discount-too-large' ? 'discount' : 'lines';
    context.addIssue({ code: 'custom', path: [field], message: error.message });
    return null;
  }
};
