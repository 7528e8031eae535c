import type { Font, Typeface } from '../../domain/documents/page-layout';

function indexWidths(groups: readonly (readonly [number, string])[]): ReadonlyMap<string, number> {
  return new Map(groups.flatMap(([width, characters]) => Array.from(characters, (character) => [character, width])));
}

/**
 * Advance widths of the embedded fonts in em, rounded up to 0.05. Fraunces has no Greek or Cyrillic, so those entries of
 * `serifSemiBold` are the widths of its fallback, Inter SemiBold. A browser test compares them with the font files.
 */
const CHARACTER_WIDTHS: Record<Typeface, ReadonlyMap<string, number>> = {
  serifSemiBold: indexWidths([
    [0.2, "'"],
    [0.25, ' ’‘'],
    [0.3, ',.:;`|·ΙιіІ'],
    [0.35, '![ijlł'],
    [0.4, '"()]ft°'],
    [0.45, '-I{}г'],
    [0.5, '/1\\^_rsz“”τт'],
    [0.55, '7<>?Jce–×ºζз'],
    [0.6, '+35=agovxyøΓγδεκξςχГавеклсухчьэяє'],
    [0.65, '$*24689FLSZbdhknpqu~ŁΕΡβηθμνοπρσυБЕЗРбдинопрц'],
    [0.7, 'ĝ#0EPTYßΒΖΞΣΤαλВТУЬЯъ'],
    [0.75, 'ABCVXΑΔΗΚΛΠΥΧАКЛНПСХЧЭфЄ'],
    [0.8, '%&DGKNOQRUØΘΝΟΩφИОЦмы'],
    [0.85, 'wæψωФЪжш'],
    [0.9, 'HΦΨДщю'],
    [0.95, '@MœΜМЫ'],
    [1, 'mШ'],
    [1.05, 'ЖЩЮ'],
    [1.1, 'W'],
    [1.2, 'ЉЊ'],
  ]),
  sansRegular: indexWidths([
    [0.25, 'ijlłі'],
    [0.3, " !',.:I·’‘ΙιІ"],
    [0.35, ';`t|'],
    [0.4, '()/[\\]fr'],
    [0.45, '1{}“”г'],
    [0.5, 'ľť"-^_–°ºτзт'],
    [0.55, '*?ksxεζκкх'],
    [0.6, '57FJLacehnouvyzøŁΓβγδημνξοςυχГабвеилнопсуцчьэяє'],
    [0.65, '#$&0234689EPRSTZbdgpqßΕΖΡΤθλπρσБЕЗРТУЬЯдръ'],
    [0.7, '+<=>ABKVXY~×ΑΒΔΚΛΞΣΥΧαАВКХф'],
    [0.75, 'CDGHUΗΠφЛНПСЦЧЭыЄ'],
    [0.8, 'ďNOQØΘΝΟΩψИОм'],
    [0.85, 'wωДФЪжшщю'],
    [0.9, 'mΦΨЫ'],
    [0.95, 'MæΜМ'],
    [1, '%@WœЖШЩ'],
    [1.05, 'Ю'],
    [1.2, 'ЉЊ'],
  ]),
  sansSemiBold: indexWidths([
    [0.3, ' Iijl’‘łΙιіІ'],
    [0.35, "!',.:;·"],
    [0.4, '()/[\\]`frt|'],
    [0.45, '1г'],
    [0.5, 'ľť-^_{}–°ºτт'],
    [0.55, '"*?s“”ζз'],
    [0.6, '7FJLacekvxyzΓγδεκξςχГавеклсухчьэяє'],
    [0.65, '#235689EPbdghnopqußøŁΕΡβηθμνοπρσυБЕЗРбдинопрц'],
    [0.7, '$&+04<=>BRSTZ~×ΒΖΞΣΤαλВТУЬЯъ'],
    [0.75, 'ACDGHKUVXYΑΔΗΚΛΠΥΧАКЛНПСХЧЭфЄ'],
    [0.8, 'ďNOQØΘΝΟΩφИОЦмы'],
    [0.85, 'wψωФЪжш'],
    [0.9, 'ΦΨДщю'],
    [0.95, 'MmæΜМЫ'],
    [1, '@œШ'],
    [1.05, '%WЖЩЮ'],
    [1.2, 'ЉЊ'],
  ]),
};

const FULL_WIDTH_PATTERN = /[\u2e80-\u9fff\uac00-\ud7af\uf900-\ufaff\uff00-\uffef]/;
const FULL_WIDTH_EM = 1;
const EMOJI_PATTERN = /[\u2600-\u2bff\u{1f000}-\u{1faff}]/u;
const EMOJI_WIDTH_EM = 1.4;
const UNLISTED_CHARACTER_WIDTH_EM = 1.1;

/** Returns whether `text` contains Chinese, Japanese or Korean characters, between any two of which a line may break. */
export function hasFullWidthCharacter(text: string): boolean {
  return FULL_WIDTH_PATTERN.test(text);
}

function estimateWidth(character: string, widths: ReadonlyMap<string, number>): number {
  if (hasFullWidthCharacter(character)) return FULL_WIDTH_EM;
  if (EMOJI_PATTERN.test(character)) return EMOJI_WIDTH_EM;
  const unaccentedCharacter = character.normalize('NFD').charAt(0);
  return widths.get(unaccentedCharacter) ?? UNLISTED_CHARACTER_WIDTH_EM;
}

/** Returns an upper bound of the width of `text` in em, with kerning and ligatures off. */
export function measureText(text: string, { typeface, letterSpacing = 0 }: Font): number {
  const widths = CHARACTER_WIDTHS[typeface];
  let width = 0;
  for (const character of text) width += (widths.get(character) ?? estimateWidth(character, widths)) + letterSpacing;
  return width;
}
