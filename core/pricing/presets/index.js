import { beauty } from './beauty.js';
import { cleaning } from './cleaning.js';
import { coaching } from './coaching.js';
import { construction } from './construction.js';
import { content } from './content.js';
import { electrical } from './electrical.js';
import { handyman } from './handyman.js';
import { hvac } from './hvac.js';
import { landscaping } from './landscaping.js';
import { moving } from './moving.js';
import { other } from './other.js';
import { painting } from './painting.js';
import { plumbing } from './plumbing.js';
import { roofing } from './roofing.js';

/**
 * Model-labelled data for each trade. An item's `usdPrice` is a rough US price
 * in dollars. `typicalQuantity` and `assumption` describe an ordinary job that
 * gives no measurements. `forgottenExtras` lists item descriptions.
 */
export const PRESETS = {
  beauty,
  cleaning,
  coaching,
  construction,
  content,
  electrical,
  handyman,
  hvac,
  landscaping,
  moving,
  other,
  painting,
  plumbing,
  roofing,
};
