import type { ReactElement } from 'react';

import { GENERATION_COUNTS, type GenerationCount } from '../../domain/settings/settings';
import { useLocalizer } from '../../hooks/use-localizer';
import { Section } from '../../ui/section';
import { SegmentedControl } from '../../ui/segmented-control';

interface GenerationsSectionProps {
  generationCount: GenerationCount;
  onChange: (generationCount: GenerationCount) => void;
}

export function GenerationsSection({ generationCount, onChange }: GenerationsSectionProps): ReactElement {
  const { t, formatNumber } = useLocalizer();
  const title = t('certificate.export.generations');
  const options = GENERATION_COUNTS.map((value) => ({ value, label: formatNumber(value) }));
  return (
    <Section title={title} footnote={t(`certificate.export.detailHints.generation${generationCount}`)}>
      <SegmentedControl label={title} options={options} value={generationCount} onChange={onChange} />
    </Section>
  );
}
