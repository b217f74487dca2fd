// Globals that Hermes lacks and that libraries use as they load.
import 'react-native-get-random-values';
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

globalThis.TextDecoder ??= TextDecoder;
