import { useRouter } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getSpeciesIcon } from '../../components/animal-appearance';
import type { TreeSummary } from '../../domain/trees/tree';
import { useLocalizer } from '../../hooks/use-localizer';
import { useOperation } from '../../hooks/use-operation';
import { activateTree } from '../../operations/trees/activate-tree';
import { Badge } from '../../ui/badge';
import { Icon } from '../../ui/icon';
import { IconTile } from '../../ui/icon-tile';
import { RowGroup } from '../../ui/row-group';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useColors } from '../../ui/use-colors';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { TreeCardActions } from './tree-card-actions';

/** A longer name is set in the smaller `name` variant. */
const MAX_TITLE_LENGTH = 28;

export function TreeCard({ tree, isActive }: { tree: TreeSummary; isActive: boolean }): ReactElement {
  const { t } = useLocalizer();
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const router = useRouter();
  const activation = useOperation(activateTree, { onSuccess: () => router.navigate('/') });
  const countText = t('animals.count', { count: tree.animalCount });

  return (
    <RowGroup style={isActive && { borderColor: colors.primary }}>
      <Touchable
        aria-label={`${tree.name}, ${countText}`}
        aria-selected={isActive}
        accessibilityHint={t('trees.openHint')}
        feedback="highlight"
        onPress={() => activation.run(tree.id)}
        style={styles.summary}
      >
        <IconTile icon={getSpeciesIcon(tree.speciesKey)} size={isLargeText ? 36 : 56} />
        <View style={styles.texts}>
          <Text variant={isLargeText || tree.name.length > MAX_TITLE_LENGTH ? 'name' : 'title'}>{tree.name}</Text>
          <View style={styles.details}>
            <Text variant="caption" color="textMuted">
              {countText}
            </Text>
            {isActive ? <Badge label={t('trees.active')} icon={Check} tone="primary" /> : null}
          </View>
        </View>
        <Icon icon={ChevronRight} size={18} color="textMuted" />
      </Touchable>
      <TreeCardActions tree={tree} />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  texts: { flex: 1, gap: spacing.xs },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
