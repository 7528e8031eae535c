import type { ReactElement } from 'react';

import { QueryContent } from '../../components/query-content';
import { toIsoDate } from '../../domain/dates/iso-date';
import type { Sale } from '../../domain/sales/sale';
import { useLocalizer } from '../../hooks/use-localizer';
import { useOperation } from '../../hooks/use-operation';
import { useSale } from '../../hooks/use-sale';
import { useServices } from '../../hooks/use-services';
import { setSaleStatus } from '../../operations/sales/set-sale-status';
import { Section } from '../../ui/section';
import { SaleDetailsSection } from './sale-details-section';
import { SaleStatusPicker } from './sale-status-picker';

export function AnimalSalesTab({ animalId, isActive }: { animalId: string; isActive: boolean }): ReactElement | null {
  const { t } = useLocalizer();
  const { haptics } = useServices();
  // Loads while the tab is hidden, so that the screen keeps its scroll position when the tab opens.
  const query = useSale(animalId);
  const statusChange = useOperation(setSaleStatus, { onSuccess: () => haptics.playFeedback('selection') });
  if (!isActive) return null;

  function describeStatusChange({ status, statusChangedAt }: Sale): string | undefined {
    if (status === 'not_for_sale') return undefined;
    return t('sales.statusChanged', { changeDate: toIsoDate(new Date(statusChangedAt)) });
  }

  return (
    <QueryContent query={query}>
      {(sale) => (
        <>
          <Section title={t('sales.statusTitle')} footnote={describeStatusChange(sale)}>
            <SaleStatusPicker
              selectedStatus={sale.status}
              onSelect={(status) => statusChange.run([animalId], status)}
            />
          </Section>
          <SaleDetailsSection sale={sale} />
        </>
      )}
    </QueryContent>
  );
}
