import { createI18n } from '../../src/utils/i18n/createI18n';
import type { TextContext } from '../../src/utils/text/formatNumber';

const i18n = createI18n('en');

export function createTextContext({
  language = 'en',
  ...units
}: Partial<TextContext> = {}): TextContext {
  return {
    language,
    pressureUnit: 'bar',
    weightUnit: 'kg',
    tempUnit: 'C',
    t: i18n.getFixedT(language),
    ...units,
  };
}
