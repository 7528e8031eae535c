import type { ReactElement } from 'react';

import type { ReportScope } from '../../domain/documents/report-scope';
import { useFilterOptions, useMatchCount } from '../../hooks/use-animal-filter';
import { useLocalizer } from '../../hooks/use-localizer';
import { joinDetails } from '../../i18n/animal-text';
import { describeFilter } from '../../i18n/filter-text';
import { OptionRow } from '../../ui/option-row';
import { RowGroup } from '../../ui/row-group';
import { Section } from '../../ui/section';

interface ScopeRowProps {
  scope: ReportScope;
  isSelected: boolean;
  onPress: () => void;
}

function ScopeRow({ scope: { name, filter }, ...rowProps }: ScopeRowProps): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const count = useMatchCount(filter);
  const { data: options } = useFilterOptions(filter.treeId);
  const subtitle = joinDetails([
    count !== undefined && t('animals.count', { count }),
    options && describeFilter(localizer, filter, options),
  ]);
  return (
    <OptionRow
      title={t(name === 'saleList' ? 'report.saleList' : `report.scope.${name}`)}
      subtitle={subtitle}
      {...rowProps}
    />
  );
}

interface ReportScopeSectionProps {
  scopes: readonly ReportScope[];
  selectedName: ReportScope['name'];
  onSelect: (scope: ReportScope) => void;
}

export function ReportScopeSection({ scopes, selectedName, onSelect }: ReportScopeSectionProps): ReactElement {
  const { t } = useLocalizer();
  return (
    <Section title={t('report.scope.title')}>
      <RowGroup role="radiogroup" aria-label={t('report.scope.title')}>
        {scopes.map((scope) => (
          <ScopeRow
            key={scope.name}
            scope={scope}
            isSelected={scope.name === selectedName}
            onPress={() => onSelect(scope)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
