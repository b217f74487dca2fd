import fs from 'node:fs';
import { parseEnv } from 'node:util';
import { resolveFromRoot } from './paths.js';
import StartupError from './StartupError.js';

const SETTING_SUFFIXES = ['BASE_URL', 'MODEL', 'API_KEY'];

const readEndpoint = (variables, prefix) => {
  const names = SETTING_SUFFIXES.map(suffix => `${prefix}_${suffix}`);
  const missingNames = names.filter(name => !variables[name]);
  if (missingNames.length === names.length) {
    return null;
  }
  if (missingNames.length > 0) {
    throw new StartupError(
      `.env is missing ${missingNames.join(
        ' and ',
      )}: set all three ${prefix}_ values, or none to use the stand-in.`,
    );
  }
  const [baseUrl, model, apiKey] = names.map(name => variables[name]);
  if (!/^https?:\/\//.test(baseUrl)) {
    throw new StartupError(
      `${prefix}_BASE_URL in .env must start with http:// or https://, got "${baseUrl}".`,
    );
  }
  return { baseUrl, model, apiKey };
};

/** The endpoints that .env names. `null` selects the stand-in model. */
export const readModelSettings = () => {
  const envPath = resolveFromRoot('.env');
  const variables = fs.existsSync(envPath)
    ? parseEnv(fs.readFileSync(envPath, 'utf8'))
    : {};
  return {
    drafting: readEndpoint(variables, 'DRAFTING'),
    transcription: readEndpoint(variables, 'TRANSCRIPTION'),
  };
};
