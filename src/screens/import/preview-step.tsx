import { usePreventRemove } from 'expo-router/react-navigation';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { BackHeader } from '../../components/back-header';
import type { DraftAnimal } from '../../domain/import/draft-animal';
import { FREE_TIER_LIMITS } from '../../domain/premium/limits';
import { useAppState } from '../../hooks/use-app-state';
import { useLocalizer } from '../../hooks/use-localizer';
import type { ImportPreview } from '../../operations/import/preview-import';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { ScrollContent } from '../../ui/scroll-content';
import { ChangesSection } from './changes-section';
import { CountsCard } from './counts-card';
import { MatchesSection } from './matches-section';
import { NewAnimalsSection } from './new-animals-section';
import { WarningsSection } from './warnings-section';

interface PreviewStepProps {
  preview: ImportPreview;
  isBusy: boolean;
  onBack: () => void;
  onSeparate: (draft: DraftAnimal) => void;
  onImport: () => void;
}

export function PreviewStep({ preview, isBusy, onBack, onSeparate, onImport }: PreviewStepProps): ReactElement {
  const { t } = useLocalizer();
  const { trees, isPremium } = useAppState();
  const { request, plan, exceededLimit } = preview;
  const newCount = plan.newAnimals.length;
  const label = newCount > 0 ? t('importing.preview.import', { count: newCount }) : t('importing.preview.fillOnly');
  // The header's button, a swipe and Android's back button all return to the mapping.
  usePreventRemove(true, onBack);

  return (
    <Screen
      header={<BackHeader title={t('importing.mapping.preview')} />}
      footer={<Button label={label} isBusy={isBusy} onPress={onImport} />}
    >
      <ScrollContent>
        <CountsCard
          treeName={trees.find(({ id }) => id === request.treeId)?.name ?? request.newTreeName}
          newCount={newCount}
          matchedCount={plan.matches.length}
          warnings={plan.warnings}
        />
        {exceededLimit && !isPremium ? (
          <Notice
            tone="warning"
            icon={Lock}
            title={t('importing.preview.limitTitle')}
            message={t(`importing.preview.limit.${exceededLimit}`, { limit: FREE_TIER_LIMITS[exceededLimit] })}
          />
        ) : null}
        <WarningsSection
          warnings={plan.warnings}
          footnote={t('importing.preview.warningsHint', { tagName: t('importing.checkTag') })}
        />
        <MatchesSection matches={plan.matches} onSeparate={onSeparate} />
        <NewAnimalsSection animals={plan.newAnimals} />
        <ChangesSection preview={preview} />
      </ScrollContent>
    </Screen>
  );
}
