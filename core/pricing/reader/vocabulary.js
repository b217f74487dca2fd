import { stemmer } from 'stemmer';
import { FILLER_WORDS, createWordSet } from '../words.js';

const WORK_VERB_STEMS = new Set(
  [
    ...createWordSet(`
      add adjust aerate apply assemble build built caulk change check clean
      clear connect cut deliver demo demolish dig disconnect dispose edge edit
      erect fertilize fill fit fix flush grind hang haul hung inspect install
      lay laid mend mount move mow pack paint patch plant plaster polish pour
      prep prime prune pull put rake rebuild recaulk recharge redo refinish
      refit regrout rehang relocate remove renew repaint repair replace repoint
      reseal reset rewire rip run sand seal service shoot skim snake spray
      spread stain strip supply swap take tear test tidy trim unblock unclog
      upgrade vacuum wash weed wire write`),
  ].map(stemmer),
);

/** Words between a verb and its object: "put up 3 shelves". */
export const PARTICLES = createWordSet(
  'up out off down away extra additional new',
);

const IRREGULAR_PLURALS = createWordSet(
  'men women people children feet staff menus skus',
);

/** After a number, these words give a size or specification, never a quantity. */
export const SPECIFICATION_WORDS = createWordSet(`
  mm cm ml mil inch inches " ” ″ ' ’ ′ ° % percent pct amp amps volt volts watt
  watts kw kva kwh btu btus seer hp psi cfm gpm gpf gauge awg grit oz gang
  way pole phase core ply coat coats storey story seater speed stage tier
  degree degrees year years yr yrs br bhk fps gb tb am pm oclock rpm mfd uf hz bar lumen lumens port layer layers acre acres followers subscribers sec secs seconds space px mp`);

/** In the singular after a number above one, these give a size: "3 bed house". */
export const ATTRIBUTE_NOUNS = createWordSet(`
  bed bedroom bath bathroom car door drawer man person piece pack zone panel
  light word page second slide circuit part point`);

/** A measure before these nouns is their size: "50 gal water heater". */
export const SIZED_NOUNS = createWordSet(`
  heater tank cylinder geyser unit condenser ac pump system furnace dumpster
  skip bin truck van trailer ladder vanity tub door gate tree oak palm shed`);

export const CREW_NOUNS = createWordSet(`
  man men guy guys lads blokes people person crew movers cleaners painters
  workers techs technicians laborers labourers helpers plumbers electricians
  roofers carpenters packers staff us`);

/** Counted nouns that give a unit without naming the work: "carpets, 3 rooms". */
export const UNIT_NOUNS = createWordSet(`
  rooms units items pieces packs buckets sticks cans bottles sets sections
  areas spots people guests episodes pages systems words zones nights
  seats`);

export const SCHEDULE_WORDS = createWordSet(`
  mon monday tue tues tuesday wed wednesday thu thurs thursday fri friday sat
  saturday sun sunday today tomorrow tonight start starting arrive arrived
  arriving there`);

/** Charges that are named in the plural but never counted: "80 parts" is a price. */
export const CHARGE_NOUNS = createWordSet(`
  parts materials supplies sundries consumables fixings fees expenses extras
  labor labour callout disposal delivery travel parking`);

/** Costs that are billed from a receipt, so an uneven amount is usual: "lumber 1386". */
export const EXPENSE_NOUNS = createWordSet(`
  lumber timber wood plywood hardware fasteners screws nails fittings fixtures
  drywall sheetrock plasterboard mud concrete cement mortar sand gravel stone
  pavers bricks rebar shingles flashing insulation sealant glue sod soil topsoil
  mulch plants shrubs flooring carpet underlay decking siding cabinets glass
  chemicals fuel diesel tolls dumpster scaffolding rental hire equipment tools
  shipping freight postage printing hosting groceries food flowers hotel flights
  subcontractor electrician plumber helper`);

/** A number directly after one of these names a model. */
export const BRANDS = createWordSet(`
  aprilaire audi badger baxi behr bmw bosch bryant canon carrier cat chamberlain
  chevy daikin dell delta dewalt dulux eaton ecobee ecotec epson fiat fluidmaster
  ford fujitsu gaf galaxy generac goodman greenstar grohe grundfos honda
  honeywell husqvarna ideal insinkerator ipad iphone kenmore kohler kubota
  kwikset laserjet lennox leviton liftmaster logic lutron mazda mercedes merv
  mira mitsubishi moen navien nest nikon nokia peugeot pfister pixel potterton
  rainbird rheem rinnai ruud samsung sch schedule schlage siemens silverado stihl
  toro trane triton vaillant velux viessmann volvo whirlpool worcester zoeller`);

const SINGULAR_MEASURES = createWordSet('foot gallon litre liter ton minute');

export const isSizeWord = word =>
  SPECIFICATION_WORDS.has(word) || SINGULAR_MEASURES.has(word);

export const isPlural = ({ type, word, text }) =>
  type === 'word' &&
  !FILLER_WORDS.has(word) &&
  (IRREGULAR_PLURALS.has(word) ||
    /\p{Lu}{2}s$/u.test(text) ||
    /^.{2,}(?<![su]|^ga)s$/.test(word));

export const isWorkVerb = token =>
  token.type === 'word' &&
  !isPlural(token) &&
  WORK_VERB_STEMS.has(stemmer(token.word));

/** True for a word that helps to name the work. */
export const isSubjectWord = token =>
  token.type === 'word' && !FILLER_WORDS.has(token.word);

/** True for a word that names what is worked on, as opposed to the action or the crew. */
export const isObjectWord = token =>
  isSubjectWord(token) &&
  !isWorkVerb(token) &&
  !PARTICLES.has(token.word) &&
  !CREW_NOUNS.has(token.word);

export const isCapitalized = token => /^\p{Lu}/u.test(token.text);
