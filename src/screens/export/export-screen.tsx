import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CloseHeader } from '../../components/close-header';
import { QueryContent } from '../../components/query-content';
import { useSettings } from '../../hooks/use-app-state';
import { useGenerationCount } from '../../hooks/use-generation-count';
import { useLocalizer } from '../../hooks/use-localizer';
import { useOperationQuery } from '../../hooks/use-operation-query';
import { prepareCertificate } from '../../operations/export/prepare-certificate';
import { Screen } from '../../ui/screen';
import { ScrollContent } from '../../ui/scroll-content';
import { BreederProfileRow } from './breeder-profile-row';
import { CertificatePreview } from './certificate-preview';
import { CoiSwitchRow } from './coi-switch-row';
import { GenerationsSection } from './generations-section';
import { IncompleteAnimalList } from './incomplete-animal-list';
import { PaperSizeSection } from './paper-size-section';
import { ReportLinkRow } from './report-link-row';
import { ShareButton } from './share-button';

/** Exports the certificate of `animalId`, or the trial pedigree of a litter of `sireId` and `damId`. */
export function ExportScreen(): ReactElement {
  const {
    animalId = '',
    sireId,
    damId,
  } = useLocalSearchParams<{ animalId?: string; sireId?: string; damId?: string }>();
  const subject = sireId && damId ? { sireId, damId } : { animalId };
  const localizer = useLocalizer();
  const { t } = localizer;
  const { language, dateFormat, weightUnit } = useSettings();
  const [generationCount, setGenerationCount] = useGenerationCount();
  const query = useOperationQuery(
    ['certificate', subject, generationCount, language, dateFormat, weightUnit],
    (services) => prepareCertificate(services, localizer, { ...subject, generationCount }),
    { keepsPreviousData: true },
  );

  return (
    <Screen
      header={<CloseHeader title={t('certificate.export.title')} />}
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
            <ReportLinkRow />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
