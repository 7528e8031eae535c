import { useRouter } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tree } from '../../domain/trees/tree';
import { useLocalizer } from '../../hooks/use-localizer';
import { Icon, type IconComponent } from '../../ui/icon';
import { Text } from '../../ui/text';
import { sizes, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

interface CardActionProps {
  icon: IconComponent;
  title: string;
  /** The accessibility label, which also names the tree. */
  label: string;
  onPress: () => void;
}

function CardAction({ icon, title, label, onPress }: CardActionProps): ReactElement {
  return (
    <Touchable aria-label={label} feedback="highlight" onPress={onPress} style={styles.action}>
      <Icon icon={icon} size={16} color="textMuted" />
      <Text variant="control" color="textMuted">
        {title}
      </Text>
    </Touchable>
  );
}

export function TreeCardActions({ tree }: { tree: Tree }): ReactElement {
  const { t } = useLocalizer();
  const router = useRouter();
  return (
    <View style={styles.actions}>
      <CardAction
        icon={Pencil}
        title={t('common.edit')}
        label={t('trees.edit.label', { name: tree.name })}
        onPress={() => router.navigate({ pathname: '/tree-edit', params: { treeId: tree.id } })}
      />
      <CardAction
        icon={Trash}
        title={t('common.delete')}
        label={t('trees.delete.label', { name: tree.name })}
        onPress={() => router.navigate({ pathname: '/tree-delete', params: { treeId: tree.id } })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap' },
  action: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    padding: spacing.sm,
  },
});
