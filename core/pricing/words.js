/** Builds a set from a whitespace-separated list. */
export const createWordSet = list => new Set(list.trim().split(/\s+/));

/** Inverts `{value: 'phrase, phrase'}` into `[phrase, value]` pairs. */
export const listPhraseEntries = phrasesByValue =>
  Object.entries(phrasesByValue).flatMap(([value, phrases]) =>
    phrases.split(',').map(phrase => [phrase.trim(), value]),
  );

export const PREPOSITIONS = createWordSet(`
  about above across after along around at before behind below between by for
  from in inc incl including into near of on onto over per through to under
  with without`);

export const CONJUNCTIONS = createWordSet('and plus then also & +');

export const DETERMINERS = createWordSet(`
  a an the all both either another some any other these those this that her his its my
  our their your`);

/** Words that name no work: a clause made only of these has no subject. */
export const FILLER_WORDS = new Set([
  ...PREPOSITIONS,
  ...CONJUNCTIONS,
  ...DETERMINERS,
  ...createWordSet(`
    i im ill id ive we were weve you he she they them him us me it itll thats
    thatll there theres theyre which is are was be been being will would should
    can could do does did done has have had get got go goes going gonna come
    comes came need needs needed want wants like reckon think say says said so
    ok okay um uh er yeah well right just only maybe probably roughly approx
    approximately ish please thanks but or as if when lets looking price priced cost
    costs costing charge charged charging bill billed quote quoted rate agreed
    worth told tell went took spent used worked usual normal make actually sorry no wait mean ones`),
]);
