import { TextDecoder } from '@exodus/bytes/encoding.js';

// Node 20's TextDecoder decodes Windows-1252 bytes 0x80 to 0x9F, such as € and ’, as control characters.
Object.assign(globalThis, { TextDecoder });
