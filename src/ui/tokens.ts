export const lightColors = {
  background: '#F6F4EF',
  surface: '#FFFFFF',
  surfaceMuted: '#ECE9E1',
  /** A surface on top of `surfaceMuted`, such as the selected segment. */
  surfaceRaised: '#FFFFFF',
  switchThumb: '#FFFFFF',
  border: '#E0DCD1',
  chartEdge: '#B5B0A2',
  shadow: '#1B211D24',
  text: '#1B211D',
  textMuted: '#5F665F',
  primary: '#1F5740',
  onPrimary: '#FFFFFF',
  primaryMuted: '#DFECE3',
  male: '#2A5F8A',
  maleMuted: '#E0EBF4',
  female: '#A03E5A',
  femaleMuted: '#F7E4E8',
  warning: '#80560E',
  warningMuted: '#F8ECD0',
  danger: '#AB3024',
  dangerMuted: '#FAE3DF',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Readonly<Record<ColorName, string>>;

export const darkColors: Colors = {
  background: '#111512',
  surface: '#1B211D',
  surfaceMuted: '#262D28',
  surfaceRaised: '#414B43',
  switchThumb: '#FFFFFF',
  border: '#303832',
  chartEdge: '#535E55',
  shadow: '#00000052',
  text: '#EEF0EA',
  textMuted: '#A3ACA3',
  primary: '#86CDA8',
  onPrimary: '#0C2318',
  primaryMuted: '#1D3629',
  male: '#93C1E8',
  maleMuted: '#1B2E3E',
  female: '#F0A3B7',
  femaleMuted: '#3D222A',
  warning: '#E9C274',
  warningMuted: '#3A2F15',
  danger: '#F5A096',
  dangerMuted: '#42201C',
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { input: 12, button: 14, card: 16, sheet: 24, pill: 999 } as const;

export const sizes = { touchTarget: 44, row: 48, button: 52, border: 1, maxContentWidth: 640 } as const;

/** Corner radius of an avatar or icon tile, as a fraction of its size. */
export const TILE_RADIUS_RATIO = 0.28;

export const fontFamilies = {
  serif: 'Fraunces_600SemiBold',
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
} as const;

export const typography = {
  display: { fontFamily: fontFamilies.serif, fontSize: 32, lineHeight: 38 },
  title: { fontFamily: fontFamilies.serif, fontSize: 22, lineHeight: 28 },
  name: { fontFamily: fontFamilies.serif, fontSize: 17, lineHeight: 22 },
  heading: { fontFamily: fontFamilies.semiBold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22 },
  bodyMedium: { fontFamily: fontFamilies.medium, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fontFamilies.semiBold, fontSize: 16, lineHeight: 22 },
  control: { fontFamily: fontFamilies.medium, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  captionMedium: { fontFamily: fontFamilies.medium, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fontFamilies.semiBold, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fontFamilies.semiBold, fontSize: 12, lineHeight: 16 },
} as const;

export type TextVariant = keyof typeof typography;

export type Tone = 'primary' | 'male' | 'female' | 'warning' | 'danger' | 'neutral';

export interface ColorPair<Color> {
  readonly foreground: Color;
  readonly background: Color;
}

export const toneColorNames: Readonly<Record<Tone, ColorPair<ColorName>>> = {
  primary: { foreground: 'primary', background: 'primaryMuted' },
  male: { foreground: 'male', background: 'maleMuted' },
  female: { foreground: 'female', background: 'femaleMuted' },
  warning: { foreground: 'warning', background: 'warningMuted' },
  danger: { foreground: 'danger', background: 'dangerMuted' },
  neutral: { foreground: 'textMuted', background: 'surfaceMuted' },
};

export function getToneColors(colors: Colors, tone: Tone): ColorPair<string> {
  const { foreground, background } = toneColorNames[tone];
  return { foreground: colors[foreground], background: colors[background] };
}
