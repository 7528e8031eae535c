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

interface RabbitCoat {
  readonly base: string;
  readonly light: string;
  /** The colour of the ears and haunches, and of the muzzle if `pattern` is `shaded`. */
  readonly dark: string;
  /** A `broken` coat is white with patches of `base`. */
  readonly pattern: 'solid' | 'shaded' | 'broken';
  readonly iris?: string;
}

export const RABBIT_COATS = {
  blackTortoise: { base: '#D08B4C', light: '#EBB97F', dark: '#54392E', pattern: 'shaded' },
  blueTortoise: { base: '#DDB78A', light: '#F1DAB8', dark: '#7E7A85', pattern: 'shaded' },
  sablePoint: { base: '#F1E3CD', light: '#FDF7EC', dark: '#6A4E40', pattern: 'shaded' },
  orange: { base: '#E99E4E', light: '#FCEBD0', dark: '#CE7A30', pattern: 'solid' },
  chestnut: { base: '#9A7250', light: '#E8D5B8', dark: '#624631', pattern: 'solid' },
  blue: { base: '#8892A3', light: '#B7BFCC', dark: '#626B7D', pattern: 'solid' },
  black: { base: '#45424B', light: '#75717C', dark: '#29272E', pattern: 'solid' },
  white: { base: '#F9F3EC', light: '#FFFFFF', dark: '#E6D5CB', pattern: 'solid', iris: '#E0566B' },
  brokenBlack: { base: '#48444D', light: '#7B7783', dark: '#29272E', pattern: 'broken' },
  brokenBlue: { base: '#8892A3', light: '#B7BFCC', dark: '#626B7D', pattern: 'broken' },
  brokenTortoise: { base: '#D08B4C', light: '#EBB97F', dark: '#54392E', pattern: 'broken' },
  brokenOrange: { base: '#E99E4E', light: '#FAD9AA', dark: '#CE7A30', pattern: 'broken' },
} satisfies Record<string, RabbitCoat>;

const WHITE_FUR = '#FCF8F1';
const PINK = '#E9A3A0';
const LINE_COLOR = '#33221C';

const HEAD = `M0,-168 C70,-168 122,-136 142,-70 C154,-30 190,6 190,62 C190,136 104,174 0,174
  C-104,174 -190,136 -190,62 C-190,6 -154,-30 -142,-70 C-122,-136 -70,-168 0,-168Z`;
const EAR = `M44,-164 C104,-198 176,-164 214,-84 C244,-20 274,62 266,130 C261,176 230,202 201,190
  C168,176 160,122 155,62 C150,2 142,-56 114,-102 C98,-128 72,-146 44,-164Z`;
const CROWN = `M-92,-150 C-94,-182 -66,-198 -40,-192 C-34,-206 -18,-212 -4,-206 C2,-216 16,-220 26,-216
  C22,-210 22,-204 26,-198 C56,-204 94,-186 92,-150 C60,-118 -60,-118 -92,-150Z`;

function getBodyColor(coat: RabbitCoat): string {
  return coat.pattern === 'broken' ? WHITE_FUR : coat.base;
}

function getChestColor(coat: RabbitCoat): string {
  return coat.pattern === 'broken' ? '#FFFFFF' : coat.light;
}

function drawFaceMarkings(coat: RabbitCoat): Svg {
  switch (coat.pattern) {
    case 'solid':
      return applyBlur(
        4,
        addReflection(drawEllipse(34, 100, 50, 42, coat.light)),
        drawEllipse(0, 140, 50, 34, coat.light),
      );
    case 'shaded':
      return applyBlur(
        24,
        addReflection(drawEllipse(122, 70, 56, 56, coat.light, 0.8)),
        drawEllipse(0, 88, 74, 58, coat.dark, 0.66),
        drawEllipse(0, 36, 30, 56, coat.dark, 0.4),
      );
    case 'broken':
      return addReflection(
        drawPath('M14,-170 C16,-110 42,-70 40,-14 C38,40 84,62 124,66 C156,70 180,60 200,40 V-170Z', coat.base),
      );
  }
}

function drawEar(coat: RabbitCoat): Svg {
  return drawShape(
    EAR,
    coat.dark,
    applyBlur(24, drawEllipse(96, -176, 104, 76, coat.base), drawEllipse(226, -10, 20, 110, coat.base, 0.3)),
    drawPath('M146,-20 C176,30 200,110 196,172 C170,160 150,110 146,-20Z', PINK, 0.55),
    drawStroke('M200,-46 Q214,-16 221,12 M232,70 Q238,96 236,122', coat.light, 5, 0.28),
  );
}

function drawHead(coat: RabbitCoat): Svg {
  return [
    drawShape(
      HEAD,
      getBodyColor(coat),
      drawFaceMarkings(coat),
      addReflection(
        applyBlur(4, drawEllipse(86, 2, 35, 38, coat.light, 0.85)),
        applyBlur(10, drawEllipse(116, 78, 30, 20, PINK, 0.4)),
        drawShadow(166, 10, 26, 140, 0.22),
      ),
    ),
    addReflection(drawEar(coat)),
    drawShape(
      CROWN,
      coat.base,
      coat.pattern === 'broken' ? drawPath('M0,-186 Q14,-170 24,-110 H-24 Q-14,-170 0,-186Z', WHITE_FUR) : '',
    ),
    drawStroke(
      'M-58,-150 Q-58,-166 -48,-174 M56,-150 Q58,-166 48,-176 M-26,-160 Q-26,-178 -16,-186',
      coat.light,
      5,
      0.55,
    ),
    drawEyes(86, 4, 27, coat.iris ?? '#5C3824'),
    addReflection(
      drawStroke('M0,82 V98 C6,116 30,118 42,104', LINE_COLOR, 5),
      drawStroke('M74,92 Q130,80 184,90 M74,104 Q128,106 176,126', '#FFFFFF', 2.5, 0.75),
    ),
    drawPath('M-22,62 Q0,54 22,62 Q28,67 21,73 L6,86 Q0,90 -6,86 L-21,73 Q-28,67 -22,62Z', PINK),
    drawEllipse(-6, 65, 8, 3, '#FFFFFF', 0.35),
  ].join('');
}

function drawPaw(coat: RabbitCoat, x: number, y: number): Svg {
  return applyTransform(
    `translate(${x} ${y})`,
    drawShadow(0, -2, 56, 34, 0.18),
    drawShape(
      'M-54,8 C-54,-22 -30,-38 0,-38 C30,-38 54,-22 54,8 C54,28 30,32 0,32 C-30,32 -54,28 -54,8Z',
      getBodyColor(coat),
      applyBlur(10, drawEllipse(0, 28, 62, 32, coat.pattern === 'shaded' ? coat.dark : getChestColor(coat), 0.65)),
    ),
    addReflection(drawStroke('M16,8 Q19,18 17,28', LINE_COLOR, 4, 0.35)),
  );
}

function drawChest(coat: RabbitCoat, x: number, y: number): Svg {
  const ruff = `M-124,-80 C-140,-20 -122,24 -96,50 L-88,28 C-80,58 -62,80 -40,92 L-36,70 C-26,92 -14,104 0,114
    C14,104 26,92 36,70 L40,92 C62,80 80,58 88,28 L96,50 C122,24 140,-20 124,-80Z`;
  return applyTransform(
    `translate(${x} ${y})`,
    drawPath(ruff, getChestColor(coat), 0.85),
    drawShadow(0, -78, 170, 62, 0.17),
  );
}

export function drawSittingRabbit(coat: RabbitCoat, headAngle: number): Svg {
  const haunch = drawShape(
    'M90,590 C190,590 246,670 242,744 C240,800 200,822 140,822 H60Z',
    coat.base,
    applyBlur(24, drawEllipse(220, 800, 90, 120, coat.dark, 0.8)),
    drawShadow(140, 730, 44, 120, 0.2),
  );
  return applyTransform(
    'translate(500 0)',
    drawShadow(0, 826, 280, 28, 0.2),
    addReflection(haunch, drawPaw(coat, 196, 800)),
    drawShape(
      'M0,460 C110,460 172,560 170,660 C168,740 140,826 90,826 H-90 C-140,826 -168,740 -170,660 C-172,560 -110,460 0,460Z',
      getBodyColor(coat),
      drawShadow(0, 810, 14, 76, 0.3),
      drawChest(coat, 0, 610),
    ),
    addReflection(drawPaw(coat, 62, 810)),
    applyTransform(`translate(0 388) rotate(${headAngle}) scale(1.04)`, drawHead(coat)),
  );
}

export function drawRestingRabbit(coat: RabbitCoat, headAngle: number): Svg {
  const patches = [
    drawPath('M560,400 C580,520 640,500 668,566 C696,630 770,650 840,610 V400Z', coat.base),
    drawEllipse(744, 690, 24, 19, coat.base),
    drawEllipse(694, 664, 12, 10, coat.base),
  ].join('');
  const shading = applyBlur(
    24,
    drawStroke('M800,600 C820,760 720,810 520,820', coat.dark, 110, 0.75),
    drawEllipse(660, 490, 80, 36, coat.light, 0.4),
  );
  const tail = [0, 60, 120, 180, 240, 300].map((angle) =>
    applyTransform(`rotate(${angle})`, drawEllipse(0, -22, 29, 29, getChestColor(coat))),
  );
  return [
    drawShadow(520, 806, 330, 30, 0.2),
    applyTransform('translate(816 716)', ...tail),
    drawShape(
      'M250,600 C270,480 440,420 590,428 C730,436 812,540 810,660 C808,760 760,804 670,804 H370 C270,804 234,700 250,600Z',
      getBodyColor(coat),
      coat.pattern === 'broken' ? patches : shading,
      drawShadow(560, 816, 300, 36, 0.14),
      drawStroke('M690,622 C620,630 590,700 612,760', LINE_COLOR, 5, 0.16),
      drawChest(coat, 410, 648),
      drawShadow(630, 560, 50, 100, 0.2),
    ),
    drawPaw(coat, 650, 782),
    drawPaw(coat, 346, 788),
    drawPaw(coat, 470, 790),
    applyTransform(`translate(410 436) rotate(${headAngle})`, drawHead(coat)),
  ].join('');
}

export function drawRabbitInBasket(coat: RabbitCoat, headAngle: number): Svg {
  const weave = [0, 1, 2, 3, 4].flatMap((row) =>
    [-3, -2, -1, 0, 1, 2, 3].map((column) => {
      const x = 84 * column + (row % 2) * 42;
      return drawStroke(`M${x - 24},${686 + 34 * row} h48`, '#E2BC82', 22);
    }),
  );
  return applyTransform(
    'translate(500 0)',
    drawShadow(0, 836, 250, 26, 0.22),
    drawShape('M-176,650 C-176,420 176,420 176,650Z', getBodyColor(coat), drawChest(coat, 0, 606)),
    drawShape(
      'M-256,640 H256 C250,760 220,840 160,840 H-160 C-220,840 -250,760 -256,640Z',
      '#BE8F54',
      ...weave,
      drawShadow(0, 660, 290, 26, 0.3),
      addReflection(drawShadow(262, 780, 50, 130, 0.16)),
    ),
    drawStroke('M-252,640 H252', '#D5A868', 48),
    ...[-5, -4, -3, -2, -1, 0, 1, 2, 3, 4, 5].map((index) =>
      drawStroke(`M${48 * index + 10},621 q-4,24 -20,38`, '#B07F45', 5),
    ),
    addReflection(drawPaw(coat, 84, 626)),
    applyTransform(`translate(0 396) rotate(${headAngle})`, drawHead(coat)),
  );
}
