import Scan from 'lucide-react-native/icons/scan';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { countAncestorPositions, type Pedigree } from '../../domain/pedigree/pedigree';
import { GENERATION_COUNTS, type GenerationCount } from '../../domain/settings/settings';
import { useLocalizer } from '../../hooks/use-localizer';
import { IconButton } from '../../ui/icon-button';
import { SegmentedControl } from '../../ui/segmented-control';
import { MAX_HEADER_FONT_SCALE, Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';

interface ChartControlsProps {
  pedigree: Pedigree;
  generationCount: GenerationCount;
  onChangeGenerationCount: (generationCount: GenerationCount) => void;
  onFit: () => void;
}

export function ChartControls({
  pedigree,
  generationCount,
  onChangeGenerationCount,
  onFit,
}: ChartControlsProps): ReactElement {
  const { t, formatNumber } = useLocalizer();
  return (
    <View style={styles.row}>
      <View style={styles.labels}>
        <Text maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE} variant="label">
          {t('pedigree.generations')}
        </Text>
        <Text maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE} variant="caption" color="textMuted">
          {t('pedigree.knownCount', countAncestorPositions(pedigree))}
        </Text>
      </View>
      <View style={styles.controls}>
        <View style={styles.segments}>
          <SegmentedControl
            label={t('pedigree.generations')}
            options={GENERATION_COUNTS.map((count) => ({ value: count, label: formatNumber(count) }))}
            value={generationCount}
            onChange={onChangeGenerationCount}
          />
        </View>
        <IconButton icon={Scan} label={t('pedigree.fit')} onPress={onFit} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs, padding: spacing.sm },
  labels: { maxWidth: '100%', paddingHorizontal: spacing.sm },
  controls: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  segments: { flexGrow: 1 },
});
