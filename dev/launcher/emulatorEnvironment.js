import fs from 'node:fs';
import path from 'node:path';

/** Environment variables that keep the Firebase CLI on 127.0.0.1. */
export const prepareEmulatorEnvironment = temporaryDirectory => {
  const configHome = path.join(temporaryDirectory, 'config');
  fs.mkdirSync(path.join(configHome, 'configstore'), { recursive: true });
  fs.writeFileSync(
    path.join(configHome, 'configstore/firebase-tools.json'),
    JSON.stringify({ usage: false, motd: { fetched: Date.now() } }),
  );

  return {
    // No analytics, message of the day or signed-in Google account.
    XDG_CONFIG_HOME: configHome,
    // No probe of the cloud metadata address.
    METADATA_SERVER_DETECTION: 'none',
    // No update checks.
    NO_UPDATE_NOTIFIER: '1',
    npm_config_offline: 'true',
    // Function discovery writes a file instead of listening on every interface.
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    // The hub's locator file is named by project, so each stack needs its own.
    TMPDIR: temporaryDirectory,
    // Favors start-up time and memory over the JVM's peak throughput.
    JAVA_TOOL_OPTIONS: '-XX:+UseSerialGC -XX:TieredStopAtLevel=1 -Xms64m',
  };
};
