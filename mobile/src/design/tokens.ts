export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { input: 10, banner: 14, card: 24, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

export const fonts = {
  regular: 'Manrope_400Regular',
  semibold: 'Manrope_600SemiBold',
  bold: 'Manrope_700Bold',
} as const;

export const typography = {
  figure: { fontFamily: fonts.bold, fontSize: 40, lineHeight: 50 },
  display: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 36 },
  title: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 29 },
  heading: { fontFamily: fonts.semibold, fontSize: 18, lineHeight: 25 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
} as const;
export type TextVariant = keyof typeof typography;

/** The font scale limit for text inside a shape of fixed size, such as a ring or a tab. */
export const FIXED_LAYOUT_FONT_SCALE = 1.2;

/** The font scale limit for a title that does not scroll. */
export const HEADER_FONT_SCALE = 1.4;

/** The padding that lets the last card of a screen scroll above a toast. */
export const TOAST_CLEARANCE = 80;
