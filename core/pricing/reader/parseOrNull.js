import { UserFacingError } from '../../errors/index.js';

/** Returns null where `parse` rejects its input. */
export const parseOrNull = parse => {
  try {
    return parse();
  } catch (error) {
    if (error instanceof UserFacingError) {
      return null;
    }
    throw error;
  }
};
