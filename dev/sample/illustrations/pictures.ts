import { drawPython, PYTHON_MORPHS } from './python';
import { drawRabbitInBasket, drawRestingRabbit, drawSittingRabbit, RABBIT_COATS } from './rabbit';
import { drawScenery, type Palette, PALETTES } from './scenery';
import { drawSpaniel, SPANIEL_COATS } from './spaniel';
import { applyTransform, CANVAS_SIZE, createSvgDocument, type Svg } from './svg';

function composePicture(palette: Palette, subject: Svg): Svg {
  return createSvgDocument(drawScenery(palette), subject);
}

function flipSubject(subject: Svg): Svg {
  return applyTransform(`translate(${CANVAS_SIZE} 0) scale(-1 1)`, subject);
}

const { sage, sky, blush, butter, lavender, teal } = PALETTES;

/** Each subject stays within the central 4:3 area of the square canvas. */
export const SVG_BY_PICTURE_NAME: Readonly<Record<string, Svg>> = {
  'lop-black-tortoise': composePicture(sage, drawSittingRabbit(RABBIT_COATS.blackTortoise, -6)),
  'lop-black-tortoise-resting': composePicture(sky, drawRestingRabbit(RABBIT_COATS.blackTortoise, -4)),
  'lop-black-tortoise-basket': composePicture(blush, drawRabbitInBasket(RABBIT_COATS.blackTortoise, 5)),
  'lop-blue-tortoise': composePicture(blush, flipSubject(drawRestingRabbit(RABBIT_COATS.blueTortoise, -5))),
  'lop-blue-tortoise-basket': composePicture(lavender, drawRabbitInBasket(RABBIT_COATS.blueTortoise, -5)),
  'lop-orange': composePicture(teal, drawRabbitInBasket(RABBIT_COATS.orange, 5)),
  'lop-blue': composePicture(butter, drawSittingRabbit(RABBIT_COATS.blue, 5)),
  'lop-black': composePicture(sage, flipSubject(drawRestingRabbit(RABBIT_COATS.black, -3))),
  'lop-chestnut': composePicture(butter, drawRestingRabbit(RABBIT_COATS.chestnut, 4)),
  'lop-sable-point': composePicture(lavender, drawSittingRabbit(RABBIT_COATS.sablePoint, 6)),
  'lop-white': composePicture(teal, drawSittingRabbit(RABBIT_COATS.white, -5)),
  'lop-broken-black': composePicture(butter, drawRestingRabbit(RABBIT_COATS.brokenBlack, -5)),
  'lop-broken-blue': composePicture(blush, drawSittingRabbit(RABBIT_COATS.brokenBlue, -4)),
  'lop-broken-orange': composePicture(sky, flipSubject(drawRestingRabbit(RABBIT_COATS.brokenOrange, 4))),
  'lop-broken-tortoise': composePicture(sky, drawSittingRabbit(RABBIT_COATS.brokenTortoise, 6)),
  'spaniel-blenheim': composePicture(sky, drawSpaniel(SPANIEL_COATS.blenheim, -7)),
  'spaniel-blenheim-flipped': composePicture(lavender, flipSubject(drawSpaniel(SPANIEL_COATS.blenheim, -4))),
  'spaniel-tricolour': composePicture(blush, drawSpaniel(SPANIEL_COATS.tricolour, 6)),
  'spaniel-ruby': composePicture(sage, flipSubject(drawSpaniel(SPANIEL_COATS.ruby, -5))),
  'spaniel-black-and-tan': composePicture(butter, flipSubject(drawSpaniel(SPANIEL_COATS.blackAndTan, 6))),
  'python-normal': composePicture(sage, drawPython(PYTHON_MORPHS.normal, 12)),
  'python-pastel': composePicture(lavender, flipSubject(drawPython(PYTHON_MORPHS.pastel, 8))),
  'python-banana': composePicture(sky, drawPython(PYTHON_MORPHS.banana, 6)),
  'python-albino': composePicture(teal, flipSubject(drawPython(PYTHON_MORPHS.albino, 14))),
  'python-pied': composePicture(blush, drawPython(PYTHON_MORPHS.pied, 10)),
};
