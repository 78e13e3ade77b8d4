export const space = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { control: 12, card: 16, sheet: 24, round: 999 } as const;

export const size = {
  /** The least that a gloved thumb can hit. */
  touch: 48,
  icon: 20,
  smallIcon: 16,
  formWidth: 600,
  pageWidth: 1080,
  /** Compared with the window width divided by the font scale. */
  narrowScreen: 300,
  wideScreen: 768,
} as const;
