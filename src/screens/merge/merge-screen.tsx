import { useLocalSearchParams, useRouter } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Merge from 'lucide-react-native/icons/merge';
import { type ReactElement, useState } from 'react';

import { CloseHeader } from '../../components/close-header';
import { QueryContent } from '../../components/query-content';
import type { MergeChoices, MergeSide } from '../../domain/merge/merge-values';
import { useDialogs } from '../../hooks/use-dialogs';
import { useLocalizer } from '../../hooks/use-localizer';
import { useOperation } from '../../hooks/use-operation';
import { useOperationQuery } from '../../hooks/use-operation-query';
import { describeFailure } from '../../i18n/describe-failure';
import { compareAnimals } from '../../operations/merge/compare-animals';
import { mergeAnimals } from '../../operations/merge/merge-animals';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { ScrollContent } from '../../ui/scroll-content';
import { CandidateCard } from './candidate-card';
import { MergeColumns } from './merge-columns';
import { MergeComparison } from './merge-comparison';

/** Compares the animals whose ids are the `first` and `second` parameters, and merges the second into the first. */
export function MergeScreen(): ReactElement {
  const animalIds = useLocalSearchParams<Record<MergeSide, string>>();
  const localizer = useLocalizer();
  const { t } = localizer;
  const router = useRouter();
  const { confirmDestruction } = useDialogs();
  const [choices, setChoices] = useState<MergeChoices>({});
  const merging = useOperation(mergeAnimals, { onSuccess: () => router.back() });
  // Reloading after the merge would fail, because the second animal no longer exists.
  const query = useOperationQuery(['animalComparison', animalIds], (services) => compareAnimals(services, animalIds), {
    isEnabled: !merging.isPending,
  });

  function confirmMerge(): void {
    confirmDestruction({
      title: t('merge.confirmTitle'),
      message: t('animals.deletion.irreversible'),
      confirmLabel: t('merge.title'),
      onConfirm: () => merging.run(localizer, animalIds, choices),
    });
  }

  const mergeButton = (
    <Button icon={Merge} label={t('merge.submit')} isBusy={merging.isPending} onPress={confirmMerge} />
  );
  return (
    <Screen
      header={<CloseHeader title={t('merge.title')} />}
      footer={query.data?.failure === null ? mergeButton : null}
    >
      <QueryContent query={query}>
        {({ candidates, comparisons, failure }) => (
          <ScrollContent>
            <MergeColumns>{(side) => <CandidateCard candidate={candidates[side]} />}</MergeColumns>
            {failure ? (
              <Notice tone="danger" icon={CircleAlert} message={describeFailure(localizer, failure)} />
            ) : (
              <MergeComparison
                candidates={candidates}
                comparisons={comparisons}
                choices={choices}
                onChange={setChoices}
              />
            )}
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
