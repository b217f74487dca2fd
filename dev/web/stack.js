import { getUrls } from '../addresses.js';

export const urls = getUrls(import.meta.env.PORT_OFFSET);

/** The drafting model that .env names, or null for the stand-in. */
export const modelName = import.meta.env.MODEL_NAME;
