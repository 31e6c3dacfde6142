export const FONT_FAMILIES = {
  regular: 'NunitoSans_400Regular',
  semiBold: 'NunitoSans_600SemiBold',
  bold: 'NunitoSans_700Bold',
  extraBold: 'NunitoSans_800ExtraBold',
} as const;

const { regular, semiBold, bold, extraBold } = FONT_FAMILIES;

export const TEXT_STYLES = {
  title: { fontFamily: extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.4 },
  heading: { fontFamily: extraBold, fontSize: 22, lineHeight: 28, letterSpacing: -0.2 },
  sentence: { fontFamily: semiBold, fontSize: 20, lineHeight: 29 },
  sentenceStrong: { fontFamily: extraBold, fontSize: 20, lineHeight: 29 },
  subheading: { fontFamily: bold, fontSize: 17, lineHeight: 23 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: bold, fontSize: 15, lineHeight: 21 },
  secondary: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: bold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: regular, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: bold, fontSize: 12, lineHeight: 16 },
  section: {
    fontFamily: bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} as const;

export type TextVariant = keyof typeof TEXT_STYLES;

/** From this font scale up, rows stack their parts vertically. */
export const LARGE_FONT_SCALE = 1.5;

/** The font scale limit for text in bars, whose width cannot grow. */
export const BAR_MAX_FONT_SCALE = 1.3;
