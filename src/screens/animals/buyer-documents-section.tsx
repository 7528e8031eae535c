import { useRouter } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';

import type { AnimalSummary } from '../../domain/animals/animal';
import { useLocalizer } from '../../hooks/use-localizer';
import { IconTile } from '../../ui/icon-tile';
import { ListRow } from '../../ui/list-row';
import { RowGroup } from '../../ui/row-group';
import { Section } from '../../ui/section';

/** Renders nothing unless `animal` is reserved or sold. */
export function BuyerDocumentsSection({ animal }: { animal: AnimalSummary }): ReactElement | null {
  const { t } = useLocalizer();
  const router = useRouter();
  if (animal.saleStatus !== 'reserved' && animal.saleStatus !== 'sold') return null;

  const params = { animalId: animal.id };
  return (
    <Section title={t('transfer.buyer.title')}>
      <RowGroup>
        <ListRow
          leading={<IconTile icon={FileText} />}
          title={t('certificate.export.title')}
          subtitle={t('transfer.buyer.certificateHint')}
          onPress={() => router.navigate({ pathname: '/export', params })}
        />
        <ListRow
          leading={<IconTile icon={Send} />}
          title={t('transfer.pedigreeFile.title')}
          subtitle={t('transfer.buyer.fileHint')}
          onPress={() => router.navigate({ pathname: '/pedigree-file', params })}
        />
      </RowGroup>
    </Section>
  );
}
