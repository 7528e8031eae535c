import {
  addReflection,
  applyBlur,
  applyTransform,
  drawEllipse,
  drawEyes,
  drawPath,
  drawShadow,
  drawShape,
  drawStroke,
  type Svg,
} from './svg';

interface SpanielCoat {
  readonly base: string;
  readonly highlight: string;
  readonly ear: string;
  /** The colour of the muzzle, chest and legs. */
  readonly front: string;
  readonly hasBlaze: boolean;
  readonly hasTanPoints: boolean;
}

const WHITE_FUR = '#FDF9F2';
const TAN = '#C57F42';
const LINE_COLOR = '#2A1C18';
const BLACK_FUR = { base: '#3B373F', highlight: '#6A6572', ear: '#2A272E' };

export const SPANIEL_COATS = {
  blenheim: {
    base: '#BF6D35',
    highlight: '#DE9655',
    ear: '#A55627',
    front: WHITE_FUR,
    hasBlaze: true,
    hasTanPoints: false,
  },
  ruby: {
    base: '#B25D2D',
    highlight: '#D88A4C',
    ear: '#964720',
    front: '#CF7F44',
    hasBlaze: false,
    hasTanPoints: false,
  },
  tricolour: { ...BLACK_FUR, front: WHITE_FUR, hasBlaze: true, hasTanPoints: true },
  blackAndTan: { ...BLACK_FUR, front: TAN, hasBlaze: false, hasTanPoints: true },
} satisfies Record<string, SpanielCoat>;

const HEAD = `M0,-160 C90,-160 150,-110 156,-20 C162,70 110,152 0,152 C-110,152 -162,70 -156,-20
  C-150,-110 -90,-160 0,-160Z`;
const BLAZE = `M0,-162 H40 C50,-110 18,-70 20,-20 C22,20 60,40 70,70 H-70 C-60,40 -22,20 -20,-20
  C-18,-70 -50,-110 -40,-162Z`;
const MUZZLE = `M0,14 C44,14 90,46 90,88 C90,124 56,162 0,162 C-56,162 -90,124 -90,88 C-90,46 -44,14 0,14Z`;
const EAR = `M84,-142 C140,-166 196,-130 218,-66 C228,-36 250,-18 250,16 C250,40 274,60 272,96 C271,120 284,142 272,172
  C266,190 252,198 240,198 C238,224 214,240 192,230 C178,244 150,238 144,212 C120,202 116,172 126,146
  C112,116 134,92 132,60 C130,30 142,6 136,-30 C130,-76 116,-114 84,-142Z`;
const EAR_WAVES = `M160,-104 C186,-70 178,-44 198,-14 M166,10 C178,44 156,66 168,100 M214,30 C234,60 218,84 236,116
  M196,104 C208,134 186,156 200,190 M156,140 C148,160 162,176 164,196 M244,146 Q246,162 236,172`;

function drawHead(coat: SpanielCoat): Svg {
  const tanPoints = addReflection(drawEllipse(62, -66, 20, 13, TAN), applyBlur(4, drawEllipse(98, 82, 40, 48, TAN)));
  return [
    drawShape(
      HEAD,
      coat.base,
      addReflection(applyBlur(10, drawEllipse(72, -12, 44, 46, coat.highlight, 0.75))),
      coat.hasTanPoints ? tanPoints : '',
      coat.hasBlaze ? drawPath(BLAZE, WHITE_FUR) : applyBlur(24, drawEllipse(0, -110, 50, 36, coat.highlight, 0.7)),
      addReflection(drawShadow(146, 10, 24, 140, 0.3)),
    ),
    drawShape(MUZZLE, coat.front, drawShadow(0, 166, 80, 30, 0.14)),
    drawPath('M-44,116 Q-14,122 0,104 Q14,122 44,116 Q30,146 0,146 Q-30,146 -44,116Z', '#4A2422'),
    drawPath('M-21,126 Q0,116 21,126 C26,170 -26,170 -21,126Z', '#EC8F95'),
    drawStroke('M0,126 V144', '#D06C76', 3),
    addReflection(drawStroke('M0,80 V100 C12,124 50,122 64,98', LINE_COLOR, 5)),
    drawPath('M0,36 C22,36 36,42 36,56 C36,72 14,86 0,86 C-14,86 -36,72 -36,56 C-36,42 -22,36 0,36Z', LINE_COLOR),
    drawEllipse(-8, 47, 14, 5, '#FFFFFF', 0.35),
    drawEyes(72, -8, 29, '#5C3520'),
    addReflection(
      drawShape(EAR, coat.ear, applyBlur(24, drawEllipse(160, -110, 60, 70, coat.base))),
      drawStroke(EAR_WAVES, coat.highlight, 7, 0.6),
    ),
  ].join('');
}

function drawPaw(coat: SpanielCoat, x: number, y: number): Svg {
  return applyTransform(
    `translate(${x} ${y})`,
    drawPath(
      'M-50,10 C-50,-18 -28,-32 0,-32 C28,-32 50,-18 50,10 C50,28 28,30 0,30 C-28,30 -50,28 -50,10Z',
      coat.front,
    ),
    addReflection(drawStroke('M15,6 Q18,16 16,27', LINE_COLOR, 4, 0.3)),
  );
}

export function drawSpaniel(coat: SpanielCoat, headAngle: number): Svg {
  const bodyColor = coat.hasBlaze ? WHITE_FUR : coat.base;
  const tail = `M170,770 C240,740 262,680 268,600 C300,620 322,660 320,696 L334,688 C334,730 316,760 292,776 L306,780
    C276,808 220,818 170,806Z`;
  const ruff = `M-104,500 C-122,570 -106,620 -82,648 L-74,628 C-66,660 -52,680 -34,692 L-30,672 C-22,696 -12,708 0,718
    C12,708 22,696 30,672 L34,692 C52,680 66,660 74,628 L82,648 C106,620 122,570 104,500Z`;
  return applyTransform(
    'translate(500 0)',
    drawShadow(0, 830, 270, 26, 0.2),
    drawShape(tail, coat.ear, applyBlur(10, drawEllipse(310, 630, 70, 80, coat.front))),
    addReflection(
      drawShape(
        'M80,630 C160,630 210,694 208,756 C206,806 176,822 130,822 H60Z',
        coat.base,
        drawShadow(112, 750, 36, 110, 0.25),
      ),
      drawPaw(coat, 176, 802),
    ),
    drawShape(
      'M0,440 C100,440 146,540 142,630 C140,700 112,750 108,826 H-108 C-112,750 -140,700 -142,630 C-146,540 -100,440 0,440Z',
      bodyColor,
      applyBlur(10, drawEllipse(0, 830, 170, 90, coat.front)),
      drawPath('M-26,690 H26 Q14,760 18,826 H-18 Q-14,760 -26,690Z', LINE_COLOR, 0.24),
      drawShadow(0, 640, 96, 76, 0.12),
      drawPath(ruff, coat.front),
      drawShadow(0, 500, 140, 56, 0.22),
      drawStroke('M-124,486 Q0,604 124,486', '#2F7358', 24),
    ),
    drawEllipse(0, 572, 21, 21, '#D9A534'),
    drawEllipse(0, 572, 13, 13, '#F2CB66'),
    addReflection(drawPaw(coat, 66, 814)),
    applyTransform(`translate(0 342) rotate(${headAngle}) scale(1.04)`, drawHead(coat)),
  );
}
