import { PRESETS } from '../presets/index.js';
import { getPreset } from '../tradePresets.js';
import {
  areActionsCompatible,
  countShared,
  extractTerms,
  findBest,
  scoreOverlap,
} from './terms.js';

const namesByTrade = new Map();

export const listItemTerms = item =>
  [item.description, ...item.aliases].map(extractTerms);

const listItemNames = item => {
  const { actions: itemActions } = extractTerms(item.description);
  // An alias that only names a part ("flapper") also covers replacing it.
  const impliedActions =
    itemActions.size > 0 ? new Set([...itemActions, 'replace']) : itemActions;

  return listItemTerms(item).map(terms => ({
    item,
    terms,
    allowedActions: terms.actions.size > 0 ? terms.actions : impliedActions,
  }));
};

const getNames = trade => {
  if (!namesByTrade.has(trade)) {
    namesByTrade.set(trade, getPreset(trade).items.flatMap(listItemNames));
  }
  return namesByTrade.get(trade);
};

let presetSubjects = null;

/** True if a preset item of any trade has `word`, or a synonym, in one of its names. */
export const isPresetWord = word => {
  presetSubjects ??= new Set(
    Object.keys(PRESETS)
      .flatMap(getNames)
      .flatMap(({ terms }) => [...terms.subjects]),
  );
  const { subjects } = extractTerms(word);
  return countShared(subjects, presetSubjects) === subjects.size;
};

const isMentioned = ({ terms, allowedActions }, query) =>
  terms.subjects.size === 0
    ? query.subjects.size === 0
    : countShared(terms.subjects, query.subjects) === terms.subjects.size &&
      areActionsCompatible(allowedActions, query.actions);

/** Finds the preset item that `query` (extracted terms) is about, or null. */
export const findPresetItem = (query, { trade, acceptsPrice = () => true }) =>
  findBest(getNames(trade), name => {
    const hasHead = query.head === null || name.terms.subjects.has(query.head);
    return hasHead && isMentioned(name, query) && acceptsPrice(name.item)
      ? scoreOverlap(query, name.terms)
      : 0;
  })?.item ?? null;

/** Lists the preset items that `text` mentions, best first; a word supports one item. */
export const listMentionedItems = (text, trade) => {
  const query = extractTerms(text);
  const names = getNames(trade)
    .filter(name => isMentioned(name, query))
    .map(name => ({ ...name, score: scoreOverlap(query, name.terms) }))
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score);

  const usedSubjects = new Set();
  const items = new Set();
  for (const { item, terms } of names) {
    if (items.has(item) || countShared(terms.subjects, usedSubjects) === 0) {
      items.add(item);
      terms.subjects.forEach(subject => usedSubjects.add(subject));
    }
  }
  return [...items];
};
