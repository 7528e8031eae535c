import Split from 'lucide-react-native/icons/split';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ImportMatch } from '../../domain/import/apply-stored-values';
import { type DraftAnimal, listFilledTargets } from '../../domain/import/draft-animal';
import { useLocalizer } from '../../hooks/use-localizer';
import { useSheet } from '../../hooks/use-sheet';
import { TARGET_MESSAGE_KEYS } from '../../i18n/import-text';
import { Chip } from '../../ui/chip';
import { Text } from '../../ui/text';
import { DifferenceTable } from './difference-table';
import { DraftRow } from './draft-row';
import { ExcerptSection } from './excerpt-section';

function MatchRow({ match, onSeparate }: { match: ImportMatch; onSeparate: () => void }): ReactElement {
  const { t } = useLocalizer();
  const { draft, differences } = match;
  const filledNames = listFilledTargets(draft).map((target) => t(TARGET_MESSAGE_KEYS[target]));
  if (Object.keys(draft.customValues).length > 0) filledNames.push(t('customFields.title'));
  if (draft.sale) filledNames.push(t('sales.details'));
  return (
    <DraftRow draft={draft} details={draft.matchReason ? t(`importing.matches.reason.${draft.matchReason}`) : ''}>
      {filledNames.length > 0 ? (
        <Text variant="captionMedium" color="primary">
          {t('importing.matches.filled', { fields: filledNames.join(', ') })}
        </Text>
      ) : null}
      {differences.length > 0 ? <DifferenceTable differences={differences} /> : null}
      {draft.matchReason === 'name' ? (
        <View style={styles.actions}>
          <Chip icon={Split} label={t('importing.matches.separate')} onPress={onSeparate} />
        </View>
      ) : null}
    </DraftRow>
  );
}

/** A match by name, or one with differences, is the likeliest to be wrong. */
function getReviewPriority({ draft, differences }: ImportMatch): number {
  return 2 * differences.length + Number(draft.matchReason === 'name');
}

interface MatchesSectionProps {
  matches: readonly ImportMatch[];
  onSeparate: (draft: DraftAnimal) => void;
}

export function MatchesSection({ matches, onSeparate }: MatchesSectionProps): ReactElement {
  const { t } = useLocalizer();
  const { closeSheet } = useSheet();
  const sortedMatches = useMemo(
    () => [...matches].sort((first, second) => getReviewPriority(second) - getReviewPriority(first)),
    [matches],
  );

  function separateMatch({ draft }: ImportMatch, isInSheet: boolean): void {
    if (isInSheet) closeSheet();
    onSeparate(draft);
  }

  return (
    <ExcerptSection
      title={t('importing.matches.title')}
      footnote={t('importing.matches.hint')}
      items={sortedMatches}
      renderRow={(match, isInSheet) => <MatchRow match={match} onSeparate={() => separateMatch(match, isInSheet)} />}
    />
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
});
