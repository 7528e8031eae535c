import { useLocalSearchParams, useRouter } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';

import { QueryContent } from '../../components/query-content';
import { GENERATION_COUNTS } from '../../domain/settings/settings';
import { useSettings } from '../../hooks/use-app-state';
import { useLocalizer } from '../../hooks/use-localizer';
import { useOperationQuery } from '../../hooks/use-operation-query';
import { prepareCertificate } from '../../operations/export/prepare-certificate';
import { IconButton } from '../../ui/icon-button';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { ScrollContent } from '../../ui/scroll-content';
import { BreederProfileRow } from './breeder-profile-row';
import { CertificatePreview } from './certificate-preview';
import { CoiSwitchRow } from './coi-switch-row';
import { GenerationsSection } from './generations-section';
import { IncompleteAnimalList } from './incomplete-animal-list';
import { PaperSizeSection } from './paper-size-section';
import { ShareButton } from './share-button';

type ExportParameter = 'animalId' | 'sireId' | 'damId' | 'generationCount';

/**
 * Exports the certificate of `animalId`, or the trial pedigree of a litter of `sireId` and `damId`.
 * Without a valid `generationCount` parameter it starts at the default.
 */
export function ExportScreen(): ReactElement {
  const {
    animalId = '',
    sireId,
    damId,
    generationCount: requestedCount,
  } = useLocalSearchParams<Partial<Record<ExportParameter, string>>>();
  const subject = sireId && damId ? { sireId, damId } : { animalId };
  const localizer = useLocalizer();
  const { t } = localizer;
  const router = useRouter();
  const { defaultGenerationCount, language, dateFormat, weightUnit } = useSettings();
  const [generationCount, setGenerationCount] = useState(
    GENERATION_COUNTS.find((count) => String(count) === requestedCount) ?? defaultGenerationCount,
  );
  const query = useOperationQuery(
    ['certificate', subject, generationCount, language, dateFormat, weightUnit],
    (services) => prepareCertificate(services, localizer, { ...subject, generationCount }),
    { keepsPreviousData: true },
  );

  const closeButton = <IconButton icon={X} label={t('common.close')} onPress={() => router.back()} />;
  return (
    <Screen
      header={<ScreenHeader title={t('certificate.export.title')} leading={closeButton} />}
      footer={query.isSuccess ? <ShareButton {...query.data} /> : null}
    >
      <QueryContent query={query}>
        {(certificate) => (
          <ScrollContent>
            <CertificatePreview {...certificate} />
            <IncompleteAnimalList animals={certificate.incompleteAnimals} />
            <GenerationsSection generationCount={generationCount} onChange={setGenerationCount} />
            <PaperSizeSection />
            <CoiSwitchRow pairing={certificate.pedigree.animal} />
            <BreederProfileRow />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
