import type { Sex } from '../../domain/animals/animal';
import { lightColors } from '../../ui/tokens';

/** Paper is white whatever the app's colour scheme. */
export const PRINT_COLORS = lightColors;

/** 45% opacity as a hexadecimal alpha channel. */
const CELL_ALPHA = '73';

interface SexColors {
  readonly foreground: string;
  readonly portraitFill: string;
  readonly cellFill: string;
}

function createSexColors(foreground: string, mutedColor: string): SexColors {
  return { foreground, portraitFill: mutedColor, cellFill: mutedColor + CELL_ALPHA };
}

export const COLORS_BY_SEX: Record<Sex, SexColors> = {
  male: createSexColors(PRINT_COLORS.male, PRINT_COLORS.maleMuted),
  female: createSexColors(PRINT_COLORS.female, PRINT_COLORS.femaleMuted),
  unknown: createSexColors(PRINT_COLORS.primary, PRINT_COLORS.primaryMuted),
};
