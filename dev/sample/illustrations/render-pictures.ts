// Renders the illustrations to `dev/sample/pictures.json`. Run: npx tsx dev/sample/illustrations/render-pictures.ts
// The JPEGs are stored as base64 in JSON because Metro, Jest and Node all import JSON with no asset loader.
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { chromium } from '@playwright/test';
import sharp from 'sharp';

import { CHROMIUM_ARGUMENTS, findChromiumPath } from '../../../test/chromium';
import { SVG_BY_PICTURE_NAME } from './pictures';
import { CANVAS_SIZE } from './svg';

const OUTPUT_PATH = path.join(__dirname, '..', 'pictures.json');
const THUMBNAIL_SIZE = 320;
const JPEG_QUALITY = 72;

async function encodeBase64Jpeg(png: Uint8Array, size: number): Promise<string> {
  const jpeg = await sharp(png).resize(size).jpeg({ quality: JPEG_QUALITY, mozjpeg: true }).toBuffer();
  return jpeg.toString('base64');
}

async function renderPictures(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromiumPath(), args: CHROMIUM_ARGUMENTS });
  try {
    const page = await browser.newPage({ viewport: { width: CANVAS_SIZE, height: CANVAS_SIZE } });
    const pictures: Record<string, { size: number; photo: string; thumbnail: string }> = {};
    for (const [name, svg] of Object.entries(SVG_BY_PICTURE_NAME)) {
      await page.setContent(`<body style="margin: 0">${svg}</body>`);
      const png = await page.screenshot();
      pictures[name] = {
        size: CANVAS_SIZE,
        photo: await encodeBase64Jpeg(png, CANVAS_SIZE),
        thumbnail: await encodeBase64Jpeg(png, THUMBNAIL_SIZE),
      };
    }
    await writeFile(OUTPUT_PATH, `${JSON.stringify(pictures, null, 2)}\n`);
  } finally {
    await browser.close();
  }
}

void renderPictures();
