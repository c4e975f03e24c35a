import { Barlow_400Regular } from '@expo-google-fonts/barlow/400Regular';
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold';
import { Barlow_700Bold } from '@expo-google-fonts/barlow/700Bold';

/** In a web bundle, a font import evaluates to the file's URL. */
const FONT_URLS_BY_WEIGHT = {
  400: Barlow_400Regular,
  600: Barlow_600SemiBold,
  700: Barlow_700Bold,
};

/** A phone build embeds these fonts through the expo-font config plugin. */
export function loadFonts(): void {
  for (const [weight, url] of Object.entries(FONT_URLS_BY_WEIGHT)) {
    const font = new FontFace('Barlow', `url("${url}")`, { weight });
    document.fonts.add(font);
    void font.load();
  }
}
