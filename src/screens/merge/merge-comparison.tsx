import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';

import { applyChoices, type MergeChoices } from '../../domain/merge/merge-values';
import { useLocalizer } from '../../hooks/use-localizer';
import { formatAttributeValue, getAttributeLabel } from '../../i18n/merge-text';
import type { AnimalComparison } from '../../operations/merge/compare-animals';
import { ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { RowGroup } from '../../ui/row-group';
import { Section } from '../../ui/section';
import { ConflictChoice } from './conflict-choice';

interface MergeComparisonProps extends Pick<AnimalComparison, 'candidates' | 'comparisons'> {
  choices: MergeChoices;
  onChange: (choices: MergeChoices) => void;
}

export function MergeComparison({ candidates, comparisons, choices, onChange }: MergeComparisonProps): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const conflicts = applyChoices(comparisons, choices).filter(({ isConflict }) => isConflict);
  const agreements = comparisons.filter(({ isConflict }) => !isConflict);

  return (
    <>
      {conflicts.length > 0 ? (
        <Section title={t('merge.conflicts')} footnote={t('merge.conflictsHint')}>
          {conflicts.map((conflict) => (
            <ConflictChoice
              key={conflict.key}
              conflict={conflict}
              candidates={candidates}
              onChange={(side) => onChange({ ...choices, [conflict.key]: side })}
            />
          ))}
        </Section>
      ) : null}
      {agreements.length > 0 ? (
        <Section title={t('merge.agreements')}>
          <RowGroup>
            {agreements.map((agreement) => (
              <ListRow
                key={agreement.key}
                title={getAttributeLabel(localizer, agreement)}
                value={formatAttributeValue(localizer, agreement, candidates[agreement.keptSide])}
              />
            ))}
          </RowGroup>
        </Section>
      ) : null}
      <Notice tone="primary" icon={ShieldCheck} message={t('merge.carriedOver')} />
    </>
  );
}
