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

interface PythonMorph {
  readonly base: string;
  readonly blotch: string;
  readonly belly: string;
  readonly iris: string;
  /** A pied python has unpatterned white sections. */
  readonly isPied?: boolean;
}

export const PYTHON_MORPHS = {
  normal: { base: '#46322A', blotch: '#C4934E', belly: '#F1E2C0', iris: '#5C3824' },
  pastel: { base: '#6B5540', blotch: '#EDCB5A', belly: '#FBF2CF', iris: '#8A9455' },
  banana: { base: '#B995A0', blotch: '#F7CF58', belly: '#FDF0D2', iris: '#6B4638' },
  albino: { base: '#FAF0E4', blotch: '#F7C943', belly: '#FFFCF4', iris: '#E0566B' },
  pied: { base: '#4A3328', blotch: '#D9913E', belly: '#F6E6C6', iris: '#5C3824', isPied: true },
} satisfies Record<string, PythonMorph>;

interface Coil {
  readonly x: number;
  readonly y: number;
  readonly halfWidth: number;
  readonly blotchCount: number;
  /** The horizontal centre of the white section of a pied python, relative to `x`. */
  readonly piedOffset: number;
}

/** From the bottom up, which is the drawing order. */
const COILS: readonly Coil[] = [
  { x: 495, y: 716, halfWidth: 330, blotchCount: 6, piedOffset: -90 },
  { x: 505, y: 596, halfWidth: 274, blotchCount: 5, piedOffset: 130 },
];

const BLOTCHES = [
  'M-26,90 C-20,40 -54,26 -52,-12 C-50,-50 -16,-48 0,-42 C20,-52 52,-44 52,-10 C52,26 20,40 28,90Z',
  'M-32,90 C-34,50 -46,30 -46,-6 C-46,-44 -20,-56 6,-52 C36,-48 50,-24 44,6 C38,36 18,50 22,90Z',
];

function drawBlotch(morph: PythonMorph, index: number): Svg {
  const outline = BLOTCHES[index % BLOTCHES.length] ?? '';
  const spots =
    index % 2 === 0 ? addReflection(drawEllipse(21, -8, 9, 12, morph.base)) : drawEllipse(0, -10, 11, 14, morph.base);
  return drawStroke(outline, morph.belly, 9, 0.8) + drawPath(outline, morph.blotch) + spots;
}

function drawCoil(morph: PythonMorph, { x, y, halfWidth, blotchCount, piedOffset }: Coil): Svg {
  const inner = halfWidth - 90;
  const outline = `M0,-90 L${inner},-92 C${halfWidth + 20},-92 ${halfWidth + 36},56 ${inner},88 Q0,140 ${-inner},88
    C${-halfWidth - 36},56 ${-halfWidth - 20},-92 ${-inner},-92Z`;
  const blotches = Array.from({ length: blotchCount }, (_, index) => {
    // Blotches are evenly spaced around the coil, so they appear narrower and higher towards its sides.
    const angle = ((index + 0.5) / blotchCount - 0.5) * 2.5;
    const position = `translate(${halfWidth * Math.sin(angle)} ${84 * Math.cos(angle) - 36})`;
    return applyTransform(
      `${position} rotate(${-10 * angle}) scale(${0.2 + 0.82 * Math.cos(angle)} 0.92)`,
      drawBlotch(morph, index),
    );
  });
  const whiteSection =
    'M-120,-100 C-170,-30 -100,10 -140,60 L-150,140 H150 C110,80 170,40 130,-10 C110,-40 140,-70 120,-100Z';
  const lowerEdge = `M${-halfWidth},50 Q${-inner},104 0,122 Q${inner},104 ${halfWidth},50`;
  return applyTransform(
    `translate(${x} ${y})`,
    drawShadow(0, 76, halfWidth - 30, 52, 0.3),
    drawShape(
      outline,
      morph.base,
      ...blotches,
      applyBlur(10, drawStroke(lowerEdge, morph.belly, 36, 0.6)),
      morph.isPied ? applyTransform(`translate(${piedOffset} 0)`, drawPath(whiteSection, '#FDFAF4')) : '',
      applyBlur(10, drawStroke(outline, '#2B1A12', 20, 0.2)),
      applyBlur(4, drawStroke(`M${-halfWidth + 44},-34 Q${-inner},0 ${-inner + 80},14`, '#FFFFFF', 12, 0.3)),
    ),
  );
}

function drawNeck(morph: PythonMorph): Svg {
  const outline = `M430,230 C540,170 680,230 712,360 C744,490 690,566 520,580 C400,590 296,560 296,494
    C296,430 400,430 500,440 C570,446 596,420 586,380 C574,330 520,320 470,350Z`;
  const blotchTransforms = [
    'translate(348 520) rotate(16) scale(0.62 0.8)',
    'translate(450 534) rotate(2) scale(0.85)',
    'translate(566 526) rotate(-14) scale(0.85)',
    'translate(660 460) rotate(-68) scale(0.85)',
    'translate(660 348) rotate(-110) scale(0.8)',
    'translate(596 268) rotate(-148) scale(0.7)',
  ];
  return [
    drawShadow(510, 550, 200, 46, 0.3),
    drawShape(
      outline,
      morph.base,
      ...blotchTransforms.map((transform, index) => applyTransform(transform, drawBlotch(morph, index))),
      applyBlur(10, drawStroke(outline, '#2B1A12', 20, 0.2)),
      drawShadow(440, 330, 140, 136, 0.3),
    ),
  ].join('');
}

function drawHead(morph: PythonMorph): Svg {
  const outline = `M0,-116 C76,-116 136,-84 136,-18 C136,22 110,44 98,72 C86,108 48,122 0,122
    C-48,122 -86,108 -98,72 C-110,44 -136,22 -136,-18 C-136,-84 -76,-116 0,-116Z`;
  return [
    drawStroke('M0,110 V152 M0,152 L-14,176 M0,152 L14,176', '#E2707F', 8),
    drawShape(
      outline,
      morph.base,
      applyBlur(24, drawEllipse(0, -50, 44, 34, morph.blotch, 0.35)),
      addReflection(drawPath('M20,64 C44,40 34,-6 50,-34 C68,-64 112,-62 142,-40 V64Z', morph.blotch)),
      drawEllipse(0, -70, 11, 17, morph.blotch),
      applyBlur(4, drawPath('M-140,16 C-90,60 -50,56 0,56 C50,56 90,60 140,16 V140 H-140Z', morph.belly)),
      applyBlur(10, drawStroke(outline, '#2B1A12', 14, 0.2)),
    ),
    addReflection(
      drawStroke('M0,96 C20,102 48,96 62,80', '#5A3A30', 5),
      drawEllipse(20, 68, 4.5, 5.5, '#5A3A30'),
      applyBlur(4, drawEllipse(80, 58, 18, 11, '#EE9C96', 0.7)),
    ),
    drawEyes(80, -2, 28, morph.iris),
  ].join('');
}

export function drawPython(morph: PythonMorph, headAngle: number): Svg {
  const tail = drawShape(
    'M740,700 C810,710 846,680 850,624 C852,604 872,604 878,624 C900,710 850,800 740,800Z',
    morph.base,
    drawStroke('M850,660 l40,4 M832,712 l40,28', morph.blotch, 26),
  );
  return [
    drawShadow(500, 812, 340, 32, 0.16),
    tail,
    ...COILS.map((coil) => drawCoil(morph, coil)),
    drawNeck(morph),
    applyTransform(`translate(430 316) rotate(${headAngle}) scale(1.16)`, drawHead(morph)),
  ].join('');
}
