import Dna from 'lucide-react-native/icons/dna';
import type { ReactElement } from 'react';

import { AnimalAvatar } from '../../components/animal-avatar';
import { PairAvatars } from '../../components/breeding/pair-avatars';
import { QueryContent } from '../../components/query-content';
import type { AnimalSummary } from '../../domain/animals/animal';
import type { Pairing } from '../../domain/genetics/pairing';
import { useLocalizer } from '../../hooks/use-localizer';
import { useOperationQuery } from '../../hooks/use-operation-query';
import { describePair } from '../../i18n/breeding-text';
import { getInbreedingDetail } from '../../operations/genetics/get-inbreeding-detail';
import { Notice } from '../../ui/notice';
import { ScrollContent } from '../../ui/scroll-content';
import { ClubFiguresSection } from './club-figures-section';
import { CoiCard } from './coi-card';
import { CompletenessSection } from './completeness-section';
import { ContributionsSection } from './contributions-section';
import { ParentLinksSection } from './parent-links-section';
import { SubjectHeading } from './subject-heading';
import { UnknownCoiCard } from './unknown-coi-card';
import { useSectionLimits } from './use-section-limits';

const AVATAR_SIZE = 52;

interface InbreedingReportProps {
  pairing: Pairing;
  /** The offspring of `pairing` that the report is about. If absent, it is about a litter. */
  animal?: AnimalSummary;
}

export function InbreedingReport({ pairing: { sireId, damId }, animal }: InbreedingReportProps): ReactElement {
  const localizer = useLocalizer();
  const { limits, raiseLimit } = useSectionLimits();
  const query = useOperationQuery(
    ['inbreedingDetail', sireId, damId, limits],
    (services) => getInbreedingDetail(services, { sireId, damId }, limits),
    { keepsPreviousData: true },
  );

  return (
    <QueryContent query={query}>
      {(detail) => (
        <ScrollContent>
          {animal ? (
            <SubjectHeading avatar={<AnimalAvatar animal={animal} size={AVATAR_SIZE} />} name={animal.name} />
          ) : (
            <SubjectHeading
              avatar={<PairAvatars pair={detail} size={AVATAR_SIZE} />}
              name={describePair(localizer, detail)}
            />
          )}
          {detail.coefficient === null ? (
            <UnknownCoiCard animal={animal} parents={[detail.sire, detail.dam]} />
          ) : (
            <>
              <CoiCard
                coefficient={detail.coefficient}
                completeness={detail.completeness}
                subject={animal ? 'animal' : 'litter'}
              />
              <ContributionsSection
                contributions={detail.contributions}
                totalCoefficient={detail.coefficient}
                onShowMore={() => raiseLimit(detail.contributions.key)}
              />
              <ClubFiguresSection figures={detail.clubFigures} />
            </>
          )}
          <CompletenessSection detail={detail} />
          <ParentLinksSection parents={detail} />
          <Notice icon={Dna} message={localizer.t('genetics.detail.explanation')} />
        </ScrollContent>
      )}
    </QueryContent>
  );
}
