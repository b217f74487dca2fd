import { banner } from './designs/banner.js';
import { boutique } from './designs/boutique.js';
import { classic } from './designs/classic.js';
import { docket } from './designs/docket.js';
import { letterhead } from './designs/letterhead.js';
import { minimal } from './designs/minimal.js';
import { poster } from './designs/poster.js';
import { studio } from './designs/studio.js';

export const templates = [
  classic,
  minimal,
  docket,
  banner,
  letterhead,
  studio,
  poster,
  boutique,
];

/** An unknown id, such as one synced from a newer app, resolves to Classic. */
export function getTemplate(templateId) {
  return templates.find(template => template.id === templateId) ?? classic;
}
