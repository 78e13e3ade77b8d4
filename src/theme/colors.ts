import { palette } from './palette';

export const colors = {
  page: palette.grey50,
  surface: palette.white,
  sunken: palette.grey100,
  border: palette.grey200,
  inputBorder: palette.grey300,
  text: palette.grey900,
  body: palette.grey700,
  quiet: palette.grey500,
  inverse: palette.white,
  inverseQuiet: 'rgba(255,255,255,0.9)',
  translucent: 'rgba(255,255,255,0.18)',
  scrim: 'rgba(17,24,39,0.5)',
  brand: palette.navy,
  danger: palette.red,
} as const;

/** Each tone is a strong colour, and a tint on which that colour reads. */
export const tones = {
  neutral: { strong: palette.grey700, tint: palette.grey100 },
  info: { strong: palette.blue, tint: palette.blueTint },
  good: { strong: palette.green, tint: palette.greenTint },
  warning: { strong: palette.amber, tint: palette.amberTint },
  danger: { strong: palette.red, tint: palette.redTint },
  teal: { strong: palette.teal, tint: palette.tealTint },
  violet: { strong: palette.violet, tint: palette.violetTint },
} as const;

export type Tone = keyof typeof tones;

export const accents = { admin: tones.violet, office: tones.info, field: tones.teal } as const;

export const meterColors = {
  under: palette.brightGreen,
  near: palette.brightAmber,
  over: palette.brightRed,
} as const;
