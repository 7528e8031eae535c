import { addReflection, applyTransform, drawEllipse, drawPath, drawStroke, type Svg } from './svg';

export interface Palette {
  readonly sky: string;
  readonly ground: string;
  readonly foliage: string;
}

export const PALETTES = {
  sage: { sky: '#CFE2CC', ground: '#B1CFAE', foliage: '#7FAE86' },
  sky: { sky: '#CCE0EC', ground: '#B0CDDD', foliage: '#82ABC0' },
  blush: { sky: '#F4D8D6', ground: '#E9BFBD', foliage: '#D29699' },
  butter: { sky: '#F6E6B8', ground: '#EBD391', foliage: '#C9B265' },
  lavender: { sky: '#DFD9EE', ground: '#C9C0E1', foliage: '#A398C9' },
  teal: { sky: '#BFE0DA', ground: '#9FCDC5', foliage: '#68AA9F' },
} satisfies Record<string, Palette>;

function drawSprig(color: string): Svg {
  const leaf = drawPath('M0,0 C-24,-22 -22,-58 0,-84 C22,-58 24,-22 0,0Z', color);
  const leafPairs = [1, 2, 3, 4].map((index) =>
    addReflection(applyTransform(`translate(0 ${-62 * index}) rotate(48) scale(${1.1 - 0.08 * index})`, leaf)),
  );
  return (
    drawStroke('M0,0 V-280', color, 6) + leafPairs.join('') + applyTransform('translate(0 -274) scale(0.85)', leaf)
  );
}

function drawDaisy(stemColor: string): Svg {
  const petals = [0, 45, 90, 135, 180, 225, 270, 315].map((angle) =>
    applyTransform(`rotate(${angle})`, drawEllipse(0, -21, 9, 15, '#FFFDF8')),
  );
  return [
    drawStroke('M0,0 Q-8,-50 0,-100 M-8,0 Q-16,-26 -34,-40 M8,0 Q14,-24 30,-34', stemColor, 6),
    applyTransform('translate(0 -104)', ...petals, drawEllipse(0, 0, 11, 11, '#EDB73F')),
  ].join('');
}

export function drawScenery({ sky, ground, foliage }: Palette): Svg {
  const grass = drawStroke('M0,0 V-30 M-11,0 Q-13,-14 -23,-23 M11,0 Q13,-14 23,-23', foliage, 6, 0.7);
  return [
    drawPath('M0,0 H1000 V1000 H0Z', sky),
    drawEllipse(500, 480, 385, 385, '#FFFFFF', 0.42),
    applyTransform('translate(140 740) rotate(-12)', drawSprig(foliage)),
    applyTransform('translate(872 740) rotate(13) scale(0.8)', drawSprig(foliage)),
    drawPath('M0,730 Q500,660 1000,730 V1000 H0Z', ground),
    applyTransform('translate(72 860) scale(0.85)', drawDaisy(foliage)),
    applyTransform('translate(930 846) scale(0.7)', drawDaisy(foliage)),
    applyTransform('translate(260 940)', grass),
    applyTransform('translate(770 930)', grass),
  ].join('');
}
