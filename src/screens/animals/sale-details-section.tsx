import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AddRow } from '../../components/add-row';
import type { Sale } from '../../domain/sales/sale';
import { useLocalizer } from '../../hooks/use-localizer';
import { createPriceFormatter } from '../../i18n/price-text';
import { Button } from '../../ui/button';
import { ListRow } from '../../ui/list-row';
import { RowGroup } from '../../ui/row-group';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { spacing, type TextVariant } from '../../ui/tokens';

function StackedRow({ title, value, variant }: { title: string; value: string; variant: TextVariant }): ReactElement {
  return (
    <View accessible style={styles.stackedRow}>
      <Text variant="caption" color="textMuted">
        {title}
      </Text>
      <Text selectable variant={variant}>
        {value}
      </Text>
    </View>
  );
}

export function SaleDetailsSection({ sale }: { sale: Sale }): ReactElement {
  const localizer = useLocalizer();
  const { t, formatDate } = localizer;
  const router = useRouter();
  const { animalId, priceMinor, currency, saleDate, buyerNote } = sale;
  const price = priceMinor === null ? null : createPriceFormatter(localizer)(priceMinor, currency);

  function openForm(): void {
    router.navigate({ pathname: '/sale-edit', params: { animalId } });
  }

  return (
    <Section title={t('sales.details')} footnote={t('sales.privacy')}>
      <RowGroup>
        {price ? <StackedRow title={t('sales.price')} value={price} variant="display" /> : null}
        {buyerNote ? <StackedRow title={t('sales.buyerNote')} value={buyerNote} variant="body" /> : null}
        {saleDate ? <ListRow title={t('sales.saleDate')} value={formatDate(saleDate)} /> : null}
        {price || buyerNote || saleDate ? (
          <Button variant="plain" label={t('sales.editDetails')} onPress={openForm} />
        ) : (
          <AddRow label={t('sales.addDetails')} onPress={openForm} />
        )}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  stackedRow: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
