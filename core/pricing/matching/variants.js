import { findPresetItem, listItemTerms } from './presetMatcher.js';
import { extractTerms } from './terms.js';

// Each of these changes the price of the work that it describes.
const { subjects: VARIANT_TERMS } = extractTerms(`
  emergency weekend overtime holiday rush apprentice helper outdoor exterior
  commercial grand kids trial volt v sand edit wallpaper inspect`);

// A name with no action, such as "Toilet", is a price for fitting the thing or for the trade's own action.
const FITTING_ACTIONS = ['install', 'replace'];
const ACTIONS_BY_TRADE = {
  cleaning: 'clean',
  moving: 'move',
  painting: 'paint',
};

const hasUnpricedAction = (query, name, trade) =>
  name.actions.size === 0 &&
  [...query.actions].some(
    action =>
      !FITTING_ACTIONS.includes(action) && action !== ACTIONS_BY_TRADE[trade],
  );

/**
 * True if similar descriptions (extracted terms) still need different prices:
 * "small tree" and "large tree", "labor" and "overtime labor", "toilet" and
 * "unclog toilet".
 */
export const isDifferentVariant = (query, name, trade) => {
  const [queryItem, nameItem] = [query, name].map(terms =>
    findPresetItem(terms, { trade }),
  );
  const sharedItem = queryItem === nameItem ? queryItem : null;
  const aliases = sharedItem ? listItemTerms(sharedItem) : [];
  const isUnmatched = term =>
    query.subjects.has(term) !== name.subjects.has(term) &&
    !aliases.some(alias => alias.subjects.has(term));

  return (
    (!sharedItem && hasUnpricedAction(query, name, trade)) ||
    [query, name].every(terms => terms.leadingSubjects.some(isUnmatched)) ||
    [...VARIANT_TERMS].some(isUnmatched)
  );
};
