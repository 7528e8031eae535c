import { expect, test } from '@playwright/test';

import { LANGUAGES } from '../../src/domain/settings/settings';
import { MAX_EXTRA_FACT_COUNT } from '../../src/formats/certificate/certificate';
import { layOutCertificate } from '../../src/formats/certificate/certificate-layout';
import { buildPagedDocument } from '../../src/formats/html/paged-document';
import { measureText } from '../../src/formats/layout/measure-text';
import {
  buildCertificate,
  createTestLocalizer,
  EXTRA_FACTS,
  LONGEST_NAMES,
  PIXEL_DATA_URI,
  repeatToLength,
} from '../certificate-builders';
import { createChromiumPdfPrinter } from '../services/chromium-pdf-printer';

async function renderCertificate(page, certificate, paperSize, language = 'en') {
  const layout = layOutCertificate(certificate, paperSize, createTestLocalizer(language));
  expect(layout, 'the layout of the page').not.toBeNull();
  const fonts = await createChromiumPdfPrinter().loadFonts();
  await page.setContent(buildPagedDocument({ title: 'Certificate', language, pages: [layout] }, fonts).html);
  await page.evaluate(() => document.fonts.ready);
}

/** Runs in the page. Describes each line that is too small, overflows its frame or a box, or overlaps another line. */
function findTextDefects() {
  const TOLERANCE_PIXELS = 0.1;
  const POINTS_PER_PIXEL = 0.75;
  const isInside = (inner, outer) =>
    Math.max(outer.left - inner.left, inner.right - outer.right, outer.top - inner.top, inner.bottom - outer.bottom) <
    TOLERANCE_PIXELS;
  const hasOverlap = (first, second) =>
    Math.min(
      first.right - second.left,
      second.right - first.left,
      first.bottom - second.top,
      second.bottom - first.top,
    ) > TOLERANCE_PIXELS;

  const boxes = Array.from(document.querySelectorAll('.box, img'), (box) => box.getBoundingClientRect());
  const lines = Array.from(document.querySelectorAll('.line'), (element) => {
    const range = document.createRange();
    range.selectNodeContents(element);
    const { left, right } = range.getBoundingClientRect();
    const frame = element.getBoundingClientRect();
    return { element, frame, bounds: { left, right, top: frame.top, bottom: frame.bottom } };
  });

  return lines.flatMap(({ element, frame, bounds }) =>
    Object.entries({
      'under 6 pt': parseFloat(getComputedStyle(element).fontSize) * POINTS_PER_PIXEL < 6,
      'wider than its frame': !isInside(bounds, frame),
      'outside the page border': !isInside(bounds, boxes[0]),
      'across the edge of a box': boxes.some((box) => hasOverlap(bounds, box) && !isInside(bounds, box)),
      'over another line': lines.some((other) => other.element !== element && hasOverlap(bounds, other.bounds)),
    })
      .filter(([, hasDefect]) => hasDefect)
      .map(([defect]) => `${defect}: ${element.textContent}`),
  );
}

/** Has `name`, a photo and the most extra facts in every position, and the longest breeder profile. */
function buildFullCertificate(generationCount, name) {
  const extraFacts = Array.from(
    { length: MAX_EXTRA_FACT_COUNT },
    (_, index) => EXTRA_FACTS[index % EXTRA_FACTS.length],
  );
  const certificate = buildCertificate(generationCount, (position) => ({
    name,
    deathDate: '2025-09-22',
    photoDataUri: PIXEL_DATA_URI,
    extraFacts: position === 1 ? [...extraFacts, { label: 'Inbreeding (COI)', value: '12.5%' }] : extraFacts,
  }));
  const breeder = {
    kennelName: repeatToLength(name, 60),
    breederName: repeatToLength(name, 60),
    breederAddress: repeatToLength(name, 120),
    breederContact: repeatToLength(name, 120),
    logoDataUri: PIXEL_DATA_URI,
  };
  return { ...certificate, breeder };
}

test.use({ isMobile: false, viewport: { width: 1200, height: 900 } });

for (const [script, name] of Object.entries(LONGEST_NAMES)) {
  for (const paperSize of ['a4', 'letter']) {
    for (const generationCount of [3, 4, 5]) {
      test(`80-character ${script} names fit ${generationCount} generations on ${paperSize}`, async ({ page }) => {
        await renderCertificate(page, buildFullCertificate(generationCount, name), paperSize);

        expect(await page.evaluate(findTextDefects)).toEqual([]);
      });
    }

    test(`the longest ${script} text in every field fits 4 generations on ${paperSize}`, async ({ page }) => {
      const fields = { name, breed: name, color: name, registrationNo: repeatToLength('SR0482-', 40) };
      await renderCertificate(
        page,
        buildCertificate(4, () => fields),
        paperSize,
      );

      expect(await page.evaluate(findTextDefects)).toEqual([]);
    });
  }

  test(`an 80-character ${script} name is complete in all 63 positions`, async ({ page }) => {
    await renderCertificate(
      page,
      buildCertificate(5, () => ({ name })),
      'letter',
    );

    const pageText = (await page.locator('body').textContent()).replaceAll(' ', '');

    expect(pageText.split(name.replaceAll(' ', '')).length - 1).toBe(63);
  });
}

for (const language of LANGUAGES) {
  test(`the labels in ${language} fit beside the widest names`, async ({ page }) => {
    await renderCertificate(page, buildFullCertificate(5, LONGEST_NAMES.Japanese), 'letter', language);

    expect(await page.evaluate(findTextDefects)).toEqual([]);
  });
}

for (const typeface of ['serifSemiBold', 'sansRegular', 'sansSemiBold']) {
  test(`measureText underestimates no Latin, Greek or Cyrillic character in ${typeface}`, async ({ page }) => {
    const characters = Array.from({ length: 0x460 }, (_, code) => String.fromCharCode(code)).filter((character) =>
      /[ -~À-žΑ-ΡΣ-ώЀ-џ]/.test(character),
    );
    await renderCertificate(page, buildCertificate(3), 'a4');

    const renderedWidths = await page
      .locator(`.${typeface}`)
      .first()
      .evaluate((element, texts) => {
        const { fontWeight, fontFamily } = getComputedStyle(element);
        const context = document.createElement('canvas').getContext('2d');
        context.font = `${fontWeight} 1000px ${fontFamily}`;
        return texts.map((text) => context.measureText(text).width / 1000);
      }, characters);

    expect(characters.filter((text, index) => measureText(text, { typeface }) < renderedWidths[index]).join('')).toBe(
      '',
    );
  });
}

test('findTextDefects reports text that is wider than computed', async ({ page }) => {
  await renderCertificate(page, buildCertificate(5), 'a4');

  await page.addStyleTag({ content: '.line { letter-spacing: 3em !important; }' });

  expect(await page.evaluate(findTextDefects)).toContain('across the edge of a box: Animal 32');
});
