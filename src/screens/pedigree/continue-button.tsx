import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Frame } from '../../domain/pedigree/geometry';
import { useLocalizer } from '../../hooks/use-localizer';
import { Icon } from '../../ui/icon';
import { radii } from '../../ui/tokens';
import { useColors } from '../../ui/use-colors';
import { ChartButton } from './chart-button';
import { EDGE_WIDTH } from './chart-edge';

interface ContinueButtonProps {
  frame: Frame;
  animalName: string;
  onPress: () => void;
}

export function ContinueButton({ frame, animalName, onPress }: ContinueButtonProps): ReactElement {
  const { t } = useLocalizer();
  const colors = useColors();
  const label = t('pedigree.node.continue', { name: animalName });
  return (
    <ChartButton frame={frame} label={label} backgroundColor="background" onPress={onPress}>
      <View style={styles.content}>
        <View style={[styles.connector, { backgroundColor: colors.chartEdge }]} />
        <View style={[styles.circle, { backgroundColor: colors.primaryMuted }]}>
          <Icon icon={ChevronRight} size={20} color="primary" />
        </View>
      </View>
    </ChartButton>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  connector: { width: 12, height: EDGE_WIDTH },
  circle: { padding: 6, borderRadius: radii.pill },
});
