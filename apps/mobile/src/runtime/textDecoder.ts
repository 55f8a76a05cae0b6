// Expo's TextDecoder supports only UTF-8, but Windows saves files as UTF-16 or Windows-1252.
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
// Expo installs its own globals when it loads, which must happen before the assignment.
import 'expo';

Object.assign(globalThis, { TextDecoder });
