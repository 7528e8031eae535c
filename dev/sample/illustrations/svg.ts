/** SVG markup. Illustrations use a canvas of `CANVAS_SIZE` by `CANVAS_SIZE` units. */
export type Svg = string;

export const CANVAS_SIZE = 1000;

const BLUR_RADII = [4, 10, 24] as const;
type BlurRadius = (typeof BLUR_RADII)[number];

const SHADOW_COLOR = '#2B1A12';

export function drawPath(pathData: string, fill: string, opacity = 1): Svg {
  return `<path d="${pathData}" fill="${fill}" opacity="${opacity}"/>`;
}

export function drawStroke(pathData: string, color: string, width: number, opacity = 1): Svg {
  return `<path d="${pathData}" fill="none" stroke="${color}" stroke-width="${width}" opacity="${opacity}"
    stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function drawEllipse(x: number, y: number, radiusX: number, radiusY: number, fill: string, opacity = 1): Svg {
  return `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${fill}" opacity="${opacity}"/>`;
}

export function drawShadow(x: number, y: number, radiusX: number, radiusY: number, opacity: number): Svg {
  return applyBlur(10, drawEllipse(x, y, radiusX, radiusY, SHADOW_COLOR, opacity));
}

export function applyTransform(transform: string, ...children: Svg[]): Svg {
  return `<g transform="${transform}">${children.join('')}</g>`;
}

export function applyBlur(radius: BlurRadius, ...children: Svg[]): Svg {
  return `<g filter="url(#blur-${radius})">${children.join('')}</g>`;
}

/** Returns `children` together with their reflection about x = 0. */
export function addReflection(...children: Svg[]): Svg {
  return children.join('') + applyTransform('scale(-1 1)', ...children);
}

/** Fills `pathData` and draws `markings` clipped to it. */
export function drawShape(pathData: string, fill: string, ...markings: Svg[]): Svg {
  const clipPath = `path('${pathData.replace(/\s+/g, ' ')}') view-box`;
  const background = drawEllipse(0, 0, 2 * CANVAS_SIZE, 2 * CANVAS_SIZE, fill);
  return `<g style="clip-path: ${clipPath}">${background}${markings.join('')}</g>`;
}

/** Draws two eyes at `-x` and `x`, both lit from the upper left. */
export function drawEyes(x: number, y: number, radius: number, irisColor: string): Svg {
  const eye = [
    drawEllipse(0, 0, 1, 1.08, '#1F1512'),
    drawEllipse(0, 0.06, 0.86, 0.92, irisColor),
    drawEllipse(0, -0.08, 0.68, 0.74, '#140D0B', 0.8),
    drawEllipse(-0.3, -0.4, 0.3, 0.3, '#FFFFFF'),
    drawEllipse(0.36, 0.38, 0.13, 0.13, '#FFFFFF', 0.8),
  ];
  return [-x, x].map((eyeX) => applyTransform(`translate(${eyeX} ${y}) scale(${radius})`, ...eye)).join('');
}

export function createSvgDocument(...children: Svg[]): Svg {
  const filters = BLUR_RADII.map(
    (radius) => `<filter id="blur-${radius}" filterUnits="userSpaceOnUse" x="-600" y="-600" width="1700" height="1700"
      color-interpolation-filters="sRGB"><feGaussianBlur stdDeviation="${radius}"/></filter>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}" style="display: block">
    <defs>${filters.join('')}</defs>${children.join('')}</svg>`;
}
