import type { Comparison, MergeRecord } from '../domain/merge/merge-values';
import { joinDetails } from './animal-text';
import { formatCustomValue } from './custom-value-text';
import type { Localizer } from './localizer';
import { createPriceFormatter } from './price-text';

type Parent = Pick<MergeRecord, 'name' | 'registrationNo'> | null;

interface DescribedRecord extends MergeRecord {
  readonly sire: Parent;
  readonly dam: Parent;
}

export function getAttributeLabel({ t }: Localizer, { attribute }: Comparison): string {
  if (typeof attribute !== 'string') return attribute.label;
  switch (attribute) {
    case 'sire':
    case 'dam':
      return t(`animals.role.${attribute}`);
    case 'saleStatus':
      return t('sales.statusTitle');
    case 'price':
    case 'saleDate':
    case 'buyerNote':
      return t(`sales.${attribute}`);
    default:
      return t(`animals.field.${attribute}`);
  }
}

/** Returns the value that `record` has for the compared attribute, as the keeper sees it. It must have one. */
export function formatAttributeValue(localizer: Localizer, { attribute }: Comparison, record: DescribedRecord): string {
  const { t, formatDate } = localizer;
  const { sale } = record;
  if (typeof attribute !== 'string')
    return formatCustomValue(localizer, attribute, record.customValues[attribute.id] ?? '');
  switch (attribute) {
    case 'sex':
      return t(`animals.sex.${record.sex}`);
    case 'birthDate':
    case 'deathDate':
      return formatDate(record[attribute] ?? '');
    case 'sire':
    case 'dam':
      return joinDetails([record[attribute]?.name, record[attribute]?.registrationNo]);
    case 'saleStatus':
      return t(`sales.status.${sale?.status ?? 'not_for_sale'}`);
    case 'price':
      return sale ? createPriceFormatter(localizer)(sale.priceMinor ?? 0, sale.currency) : '';
    case 'saleDate':
      return formatDate(sale?.saleDate ?? '');
    case 'buyerNote':
      return sale?.buyerNote ?? '';
    default:
      return record[attribute] ?? '';
  }
}

/** Returns "Label: value". */
export function describeAttribute(localizer: Localizer, comparison: Comparison, record: DescribedRecord): string {
  return localizer.t('common.labelledValue', {
    label: getAttributeLabel(localizer, comparison),
    value: formatAttributeValue(localizer, comparison, record),
  });
}
