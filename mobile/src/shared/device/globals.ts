// Expo installs its own globals first.
import 'expo';

import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

// Expo's TextDecoder knows only UTF-8, and the PDF writer asks for ASCII and Latin-1 as it is imported.
Object.defineProperty(globalThis, 'TextDecoder', { value: TextDecoder, configurable: true, writable: true });
