/**
 * Everything a widget draws, translated and formatted, so that native code has no product rules.
 * Without Pro, the fields from `profileName` down are empty strings.
 */
export interface WidgetSnapshot {
  version: 1;
  isPro: boolean;
  /** Unix time in milliseconds from which the widget shows `lockedText`; null if none is known. */
  proExpiresAt: number | null;
  lockedText: string;
  profileName: string;
  frontLabel: string;
  rearLabel: string;
  frontValue: string;
  rearValue: string;
  unit: string;
  /** The single line of the inline Lock Screen widget. */
  inlineText: string;
  accessibilityLabel: string;
}
