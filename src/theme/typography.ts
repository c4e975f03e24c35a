import type { TextStyle } from 'react-native';

function createTextStyle(
  fontSize: number,
  lineHeight: number,
  fontWeight: '400' | '600' | '700',
): TextStyle {
  return { fontFamily: 'Barlow', fontVariant: ['tabular-nums'], fontSize, lineHeight, fontWeight };
}

export const TYPOGRAPHY = {
  display: createTextStyle(48, 56, '700'),
  headline: createTextStyle(28, 34, '700'),
  title: createTextStyle(20, 26, '600'),
  body: createTextStyle(16, 22, '400'),
  bodyStrong: createTextStyle(16, 22, '600'),
  label: createTextStyle(14, 18, '400'),
  labelStrong: createTextStyle(14, 18, '600'),
  caption: createTextStyle(13, 16, '400'),
  // A line height shifts the text of a single-line input on iOS.
  input: { ...createTextStyle(16, 22, '600'), lineHeight: undefined },
  overline: { ...createTextStyle(13, 16, '600'), letterSpacing: 1, textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** Layouts are designed for system text sizes up to this factor. */
export const MAX_FONT_SCALE = 2;

/** Large text that does not scroll scales less, to leave space for the content that does. */
export const MAX_PINNED_FONT_SCALE = 1.5;
