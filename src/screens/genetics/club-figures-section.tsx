import type { ReactElement } from 'react';

import { CoiBadge } from '../../components/genetics/coi-badge';
import { useLocalizer } from '../../hooks/use-localizer';
import type { LimitedInbreeding } from '../../operations/genetics/get-inbreeding-detail';
import { ListRow } from '../../ui/list-row';
import { RowGroup } from '../../ui/row-group';
import { Section } from '../../ui/section';

export function ClubFiguresSection({ figures }: { figures: readonly LimitedInbreeding[] }): ReactElement {
  const { t } = useLocalizer();
  return (
    <Section title={t('genetics.detail.clubFigures')} footnote={t('genetics.detail.clubFootnote')}>
      <RowGroup>
        {figures.map(({ generationCount, coefficient, distinctCount, knownCount }) => (
          <ListRow
            key={generationCount}
            title={t('genetics.detail.clubFigure', { generationCount })}
            subtitle={t('genetics.detail.distinctAncestors', { distinctCount, knownCount })}
            trailing={<CoiBadge coefficient={coefficient} />}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
