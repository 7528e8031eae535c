/** Renders the PNG files in `assets/` from `assets/icon.svg`. Usage: `npx tsx scripts/render-icons.ts` */
import { readFile } from 'node:fs/promises';

import { chromium } from '@playwright/test';

import { CHROMIUM_ARGUMENTS, findChromiumPath } from '../test/chromium';

const ICON_SIZE = 1024;
/** Keeps the mark inside Android's safe zone, a circle with 61% of the icon's width as its diameter. */
const SAFE_ZONE_SCALE = 0.58;

function buildTransparentStyle(markScale: number): string {
  return `#background { display: none } #mark { transform-origin: center; scale: ${String(markScale)} }`;
}

function buildColorStyle(primary: string, accent: string, edges: string): string {
  return `.primary { fill: ${primary} } .accent { fill: ${accent} } .edges { stroke: ${edges} }`;
}

/** The status bar draws an icon 24 dp wide, where only the rosette with its paw is legible. */
const NOTIFICATION_STYLE = `
  svg { width: 96px }
  #background, .edges, .accent, .primary > rect, .primary > circle { display: none }
  #mark { transform-origin: 310px 508px; translate: 202px 4px; scale: 2.15 }
  .primary { fill: #FFFFFF }`;

const STYLES_BY_FILE_NAME = {
  'icon.png': '#mark { transform-origin: center; scale: 0.96 }',
  'adaptive-icon.png': buildTransparentStyle(SAFE_ZONE_SCALE),
  'monochrome-icon.png': buildTransparentStyle(SAFE_ZONE_SCALE) + buildColorStyle('#FFFFFF', '#FFFFFF', '#FFFFFF'),
  'notification-icon.png': NOTIFICATION_STYLE,
  'splash-icon.png': buildTransparentStyle(0.9) + buildColorStyle('#1F5740', '#C8993B', '#6FAE8D'),
  'splash-icon-dark.png': buildTransparentStyle(0.9),
};

async function renderIcons(): Promise<void> {
  const svg = await readFile('assets/icon.svg', 'utf8');
  const browser = await chromium.launch({ executablePath: findChromiumPath(), args: CHROMIUM_ARGUMENTS });
  const page = await browser.newPage({ viewport: { width: ICON_SIZE, height: ICON_SIZE } });
  for (const [fileName, style] of Object.entries(STYLES_BY_FILE_NAME)) {
    await page.setContent(`<style>body { margin: 0 } svg { display: block } ${style}</style>${svg}`);
    await page.locator('svg').screenshot({ path: `assets/${fileName}`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
