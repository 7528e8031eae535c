import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { FieldFrame } from '../../components/forms/field-frame';
import { FormDateRow } from '../../components/forms/form-date-row';
import { FormLoader } from '../../components/forms/form-loader';
import { FormScreen } from '../../components/forms/form-screen';
import { FormTextField } from '../../components/forms/form-text-input';
import { useFormField } from '../../components/forms/use-form-field';
import type { Sale } from '../../domain/sales/sale';
import { type SaleDetailsInput, toSaleDetailsInput } from '../../domain/sales/sale-input';
import { useEditForm } from '../../hooks/use-edit-form';
import { useLocalizer } from '../../hooks/use-localizer';
import { useSale } from '../../hooks/use-sale';
import { useSheet } from '../../hooks/use-sheet';
import { saveSaleDetails } from '../../operations/sales/save-sale-details';
import { ListRow } from '../../ui/list-row';
import { RowGroup } from '../../ui/row-group';
import { CurrencyPicker } from './currency-picker';

function SaleForm({ sale }: { sale: Sale }): ReactElement {
  const { t, deviceLocale } = useLocalizer();
  const router = useRouter();
  const { openSheet } = useSheet();
  const { form, submitForm, isSaving } = useEditForm({
    defaultValues: toSaleDetailsInput(sale, deviceLocale.decimalSeparator),
    save: (services, input) => saveSaleDetails(services, sale.animalId, input),
    onSaved: () => router.back(),
  });
  const currency = useFormField<SaleDetailsInput, string>({ form, name: 'currency' });

  function openCurrencyPicker(): void {
    openSheet(<CurrencyPicker selectedCode={currency.value} onSelect={currency.setValue} />, 'tall');
  }

  return (
    <FormScreen title={t('sales.title')} onSave={submitForm} isSaving={isSaving}>
      <FormTextField
        form={form}
        name="priceText"
        label={t('sales.priceIn', { currency: currency.value })}
        variant="name"
        keyboardType="decimal-pad"
        autoFocus={sale.priceMinor === null}
        selectTextOnFocus
      />
      <RowGroup>
        <FieldFrame ref={currency.setFocusTarget} errorMessage={currency.errorMessage}>
          <ListRow title={t('sales.currency')} value={currency.value} onPress={openCurrencyPicker} />
        </FieldFrame>
        <FormDateRow form={form} name="saleDate" label={t('sales.saleDate')} />
      </RowGroup>
      <FormTextField
        form={form}
        name="buyerNote"
        label={t('sales.buyerNote')}
        placeholder={t('sales.buyerNotePlaceholder')}
        variant="multiline"
      />
    </FormScreen>
  );
}

export function SaleEditScreen(): ReactElement {
  const { t } = useLocalizer();
  const { animalId } = useLocalSearchParams<{ animalId: string }>();
  return (
    <FormLoader title={t('sales.title')} query={useSale(animalId)}>
      {(sale) => <SaleForm sale={sale} />}
    </FormLoader>
  );
}
