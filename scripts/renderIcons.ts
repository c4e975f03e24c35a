import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { findChromium } from './findChromium';
import colors from '../src/theme/colors.json';

interface Icon {
  outputPath: string;
  sizePx: number;
  /** SVG elements in a 100 by 100 view box. */
  content: string;
}

/** Android reads only the alpha channel of the monochrome and notification icons. */
const MASK_COLOR = '#FFFFFF';
/** Keeps the dial inside the safe zone of an adaptive icon, a circle of 61% of its width. */
const ADAPTIVE_DIAMETER = 46;
const TICK_ANGLES = [-120, -80, -40, 0, 80, 120];
const NEEDLE_ANGLE = 40;

/** Draws the dial with an outer `diameter`, optically centered on `x` and `y`. */
function drawDial(color: string, diameter: number, x = 50, y = 50): string {
  const ticks = TICK_ANGLES.map(
    (angle) => `<path d="M0 -32 V-28" stroke-width="3.4" transform="rotate(${angle})" />`,
  );
  return `
    <g transform="translate(${x} ${y}) scale(${diameter / 100}) translate(0 4)"
       fill="none" stroke="${color}" stroke-linecap="round" stroke-linejoin="round">
      <path d="M-31.82 31.82 A45 45 0 1 1 31.82 31.82" stroke-width="10" />
      ${ticks.join('')}
      <path d="M-3.6 0 L0 -31 L3.6 0 Z" fill="${color}" stroke-width="3.6"
            transform="rotate(${NEEDLE_ANGLE})" />
      <circle r="9" fill="${color}" />
    </g>`;
}

/** The widget gallery shows this image before Android 12, which can render the real layout. */
function drawWidgetPreview(): string {
  const { surface, text, textSecondary, divider, accent } = colors.light;
  const fontPath = require.resolve('@expo-google-fonts/barlow/600SemiBold/Barlow_600SemiBold.ttf');
  const fontUrl = `data:font/ttf;base64,${readFileSync(fontPath, 'base64')}`;
  return `
    <style>@font-face { font-family: Barlow; src: url(${fontUrl}); }</style>
    <rect width="100" height="100" rx="12" fill="${surface}" />
    <rect x="9" y="57" width="82" height="0.7" fill="${divider}" />
    ${drawDial(accent, 12, 15, 15)}
    <g font-family="Barlow" font-size="10" fill="${text}">
      <text x="25" y="19">Pumpwise</text>
      <text x="9" y="44" fill="${textSecondary}">bar</text>
      <text x="91" y="50" font-size="28" text-anchor="end">4.0</text>
      <text x="9" y="79" fill="${textSecondary}">bar</text>
      <text x="91" y="85" font-size="28" text-anchor="end">5.9</text>
    </g>`;
}

const ICON_BACKGROUND = `<rect width="100" height="100" fill="${colors.light.resultSurface}" />`;

const ICONS: Icon[] = [
  {
    outputPath: 'assets/icon.png',
    sizePx: 1024,
    content: ICON_BACKGROUND + drawDial(colors.dark.accent, 70),
  },
  {
    outputPath: 'assets/adaptive-icon.png',
    sizePx: 1024,
    content: drawDial(colors.dark.accent, ADAPTIVE_DIAMETER),
  },
  {
    outputPath: 'assets/monochrome-icon.png',
    sizePx: 1024,
    content: drawDial(MASK_COLOR, ADAPTIVE_DIAMETER),
  },
  {
    outputPath: 'assets/splash-light.png',
    sizePx: 1024,
    content: drawDial(colors.light.accent, 80),
  },
  {
    outputPath: 'assets/splash-dark.png',
    sizePx: 1024,
    content: drawDial(colors.dark.accent, 80),
  },
  {
    outputPath: 'assets/notification-icon.png',
    sizePx: 96,
    content: drawDial(MASK_COLOR, 90),
  },
  {
    outputPath:
      'modules/pressure-widget/android/src/main/res/drawable-nodpi/pressure_widget_preview.png',
    sizePx: 360,
    content: drawWidgetPreview(),
  },
];

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    for (const { outputPath, sizePx, content } of ICONS) {
      const page = await browser.newPage({ viewport: { width: sizePx, height: sizePx } });
      await page.setContent(
        `<body style="margin: 0"><svg viewBox="0 0 100 100" display="block">${content}</svg>`,
      );
      await page.screenshot({ path: outputPath, omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
