import type { ReactElement } from 'react';

import { getEarliestBirthDate } from '../../domain/dates/age';
import type { IsoDate } from '../../domain/dates/iso-date';
import { useLocalizer } from '../../hooks/use-localizer';
import { useToday } from '../../hooks/use-today';
import { Chip } from '../../ui/chip';
import { ChipRow } from '../../ui/chip-row';

const AGE_LIMITS_IN_YEARS = [3, 5, 10, 20];

interface AgeLimitChipsProps {
  minBirthDate: IsoDate | undefined;
  onChange: (minBirthDate: IsoDate | undefined) => void;
}

/** An imported studbook seldom records deaths, so without a limit its least related mates are long-dead ancestors. */
export function AgeLimitChips({ minBirthDate, onChange }: AgeLimitChipsProps): ReactElement {
  const { t } = useLocalizer();
  const today = useToday();
  return (
    <ChipRow>
      <Chip label={t('genetics.mates.anyAge')} isSelected={!minBirthDate} onPress={() => onChange(undefined)} />
      {AGE_LIMITS_IN_YEARS.map((yearCount) => {
        const earliestBirthDate = getEarliestBirthDate(yearCount, today);
        return (
          <Chip
            key={yearCount}
            label={t('genetics.mates.ageLimit', { yearCount })}
            isSelected={earliestBirthDate === minBirthDate}
            onPress={() => onChange(earliestBirthDate)}
          />
        );
      })}
    </ChipRow>
  );
}
