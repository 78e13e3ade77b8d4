export { accents, colors, meterColors, tones, type Tone } from './colors';
export { shadows } from './shadows';
export { radius, size, space } from './spacing';
export { type } from './type';
