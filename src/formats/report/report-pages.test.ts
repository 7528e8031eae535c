import { US_LOCALE } from '../../../test/builders';
import { PRIVATE_COLUMNS } from '../../domain/documents/report';
import { getDefaultPreferences, LANGUAGES } from '../../domain/settings/settings';
import { createLocalizer } from '../../i18n/localizer';
import { createPriceFormatter } from '../../i18n/price-text';
import { layOutPage, paginateRows } from './report-pages';
import { measureRow } from './report-table';

const LETTER_SIZE = { width: 612, height: 792 };

/** Lays out three animals whose every text has its maximum length and repeats `text`. */
function layOutLongestRows(text, language = 'en') {
  const fillText = (length) => ''.padEnd(length, text);
  const localizer = createLocalizer({ ...getDefaultPreferences(US_LOCALE), language }, US_LOCALE);
  const context = {
    localizer,
    formatPrice: createPriceFormatter(localizer),
    pageSize: LETTER_SIZE,
    heading: localizer.t('report.title'),
    treeName: fillText(60),
    subtitle: fillText(300),
    breeder: {
      kennelName: fillText(60),
      breederName: fillText(60),
      breederAddress: fillText(120),
      breederContact: fillText(120),
      logoDataUri: 'data:,',
    },
    counts: { total: 5000, male: 1, female: 1, living: 1, available: 1, reserved: 1, sold: 1 },
    hasThumbnails: true,
    privateColumns: PRIVATE_COLUMNS,
    speciesNamesById: new Map([['rabbit', 'Rabbit']]),
    printedFields: [{ id: 'titles', label: fillText(40), type: 'text' }],
  };
  const animal = {
    ...Object.fromEntries(['name', 'breed', 'color', 'sireName', 'damName'].map((key) => [key, fillText(80)])),
    speciesId: 'rabbit',
    sex: 'female',
    registrationNo: fillText(40),
    birthDate: '2020-09-28',
    deathDate: '2025-09-28',
    isDeceased: true,
    isExternal: true,
    saleStatus: 'reserved',
    priceMinor: 9_999_999_999_999,
    currency: 'CHF',
    tags: [{ name: fillText(2000) }],
    customValues: { titles: fillText(500) },
    notes: fillText(20_000),
    buyerNote: fillText(20_000),
  };
  const row = measureRow(animal, context);
  return paginateRows([row, row, row], context).map((blocks) => layOutPage(blocks, context, '1'));
}

function isInsidePage({ frame, textWidth = 0 }) {
  return frame.top + frame.height < LETTER_SIZE.height - 8 && textWidth <= frame.width;
}

test.each(['W', 'Willowbrook ', '兎'])('the longest texts of "%s" stay inside their pages', (text) => {
  const elements = layOutLongestRows(text).flatMap((page) => page.elements);

  expect(elements.filter((element) => !isInsidePage(element))).toEqual([]);
});

test.each(LANGUAGES)('the labels in %s stay inside their pages', (language) => {
  const elements = layOutLongestRows('Clover ', language).flatMap((page) => page.elements);

  expect(elements.filter((element) => !isInsidePage(element))).toEqual([]);
});
