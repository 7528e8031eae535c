import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement, ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { FREE_TIER_LIMITS } from '../../domain/premium/limits';
import { useLocalizer } from '../../hooks/use-localizer';
import { usePaywall } from '../../hooks/use-paywall';
import type { OffspringSuggestion } from '../../operations/litters/suggest-offspring';
import { IconTile } from '../../ui/icon-tile';
import { ListRow } from '../../ui/list-row';
import { RowGroup } from '../../ui/row-group';
import { Section } from '../../ui/section';
import type { OffspringValues } from './litter-form-values';
import { OffspringRow } from './offspring-row';

interface OffspringRowsProps<Values extends OffspringValues> {
  form: UseFormReturn<Values>;
  rowCount: number;
  /** Undefined while it loads. */
  suggestion: OffspringSuggestion | undefined;
  /** The row above the offspring, which controls `rowCount`. */
  children: ReactNode;
}

/** A row for each new animal. Those beyond the free limit share one locked row, so that no typed name is discarded. */
export function OffspringRows<Values extends OffspringValues>({
  form,
  rowCount,
  suggestion,
  children,
}: OffspringRowsProps<Values>): ReactElement {
  const { t } = useLocalizer();
  const openPaywall = usePaywall();
  const allowedCount = Math.min(rowCount, suggestion?.allowance ?? rowCount);

  return (
    <Section
      title={t('animals.detail.offspring')}
      footnote={allowedCount > 0 ? t('litters.form.offspringHint') : undefined}
    >
      <RowGroup>
        {children}
        {Array.from({ length: allowedCount }, (_value, index) => (
          <OffspringRow key={index} form={form} index={index} suggestedName={suggestion?.names[index]} />
        ))}
        {allowedCount < rowCount ? (
          <ListRow
            title={t('litters.form.lockedCount', { count: rowCount - allowedCount })}
            subtitle={t('litters.form.lockedHint', { limit: FREE_TIER_LIMITS.animals })}
            leading={<IconTile icon={Lock} tone="warning" size={40} />}
            onPress={() => openPaywall('animals')}
          />
        ) : null}
      </RowGroup>
    </Section>
  );
}
