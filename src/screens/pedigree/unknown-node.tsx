import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { NodeLayout } from '../../domain/pedigree/chart-layout';
import { useLocalizer } from '../../hooks/use-localizer';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { radii, sizes, spacing } from '../../ui/tokens';
import { useColors } from '../../ui/use-colors';
import { ChartButton } from './chart-button';
import { getNodeLabel } from './describe-relation';

interface UnknownNodeProps {
  layout: NodeLayout;
  /** Absent if the position cannot be filled yet. */
  onPress?: () => void;
}

export function UnknownNode({ layout: { position, frame }, onPress }: UnknownNodeProps): ReactElement {
  const { t } = useLocalizer();
  const colors = useColors();
  const label = getNodeLabel(t, position, t('common.unknown'));
  const content = (
    <View style={[styles.content, { borderColor: onPress ? colors.primary : colors.chartEdge }]}>
      {onPress ? <Icon icon={Plus} size={16} color="primary" /> : null}
      <Text
        variant={onPress ? 'control' : 'caption'}
        color={onPress ? 'primary' : 'textMuted'}
        allowFontScaling={false}
      >
        {t('common.unknown')}
      </Text>
    </View>
  );

  if (!onPress) {
    return (
      <View accessible aria-label={label} style={[frame, styles.placeholder]}>
        {content}
      </View>
    );
  }
  return (
    <ChartButton
      frame={frame}
      label={label}
      hint={t('pedigree.node.addHint')}
      backgroundColor="background"
      onPress={onPress}
    >
      {content}
    </ChartButton>
  );
}

const styles = StyleSheet.create({
  placeholder: { position: 'absolute' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderWidth: sizes.border,
    borderStyle: 'dashed',
    borderRadius: radii.button,
  },
});
