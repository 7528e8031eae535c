import { useRouter } from 'expo-router';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type { ReactElement } from 'react';

import type { AnimalSummary } from '../../domain/animals/animal';
import { hasKnownParent } from '../../domain/genetics/pairing';
import { useLocalizer } from '../../hooks/use-localizer';
import type { Mate } from '../../operations/genetics/rank-mates';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { BestMateCard } from './best-mate-card';

/** Presents `bestMate`, unless too little is known to call any candidate the least related. */
export function MateListHeader({ animal, bestMate }: { animal: AnimalSummary; bestMate?: Mate }): ReactElement | null {
  const { t } = useLocalizer();
  const router = useRouter();
  if (!hasKnownParent(animal)) {
    return (
      <Notice
        tone="warning"
        icon={CircleQuestionMark}
        title={t('genetics.tooLittleKnown')}
        message={t('genetics.mates.founderNotice', { name: animal.name })}
      >
        <Button label={t('genetics.detail.addAncestors')} onPress={() => router.navigate(`/pedigree/${animal.id}`)} />
      </Notice>
    );
  }
  return bestMate && bestMate.coefficient !== null ? <BestMateCard animal={animal} mate={bestMate} /> : null;
}
