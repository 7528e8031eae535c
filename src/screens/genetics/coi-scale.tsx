import type { ReactElement } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import { interpolate } from 'react-native-reanimated';

import { getCoiTone } from '../../components/genetics/coi-tone';
import { REFERENCE_COEFFICIENTS } from '../../domain/genetics/inbreeding-level';
import { useLocalizer } from '../../hooks/use-localizer';
import { formatPercent } from '../../i18n/coi-text';
import { Text } from '../../ui/text';
import { fontFamilies, getToneColors, radii, spacing } from '../../ui/tokens';
import { useColors } from '../../ui/use-colors';

const LABELLED_MATINGS = ['firstCousins', 'halfSiblings', 'fullSiblings'] as const;
/** The coefficients at the two ends and at the labels. Each label is centred in one third of the width. */
const STOP_COEFFICIENTS = [0, ...LABELLED_MATINGS.map((mating) => REFERENCE_COEFFICIENTS[mating]), 0.5];
const STOP_OFFSETS = [0, 1 / 6, 3 / 6, 5 / 6, 1];
const TICK_WIDTH = 2;
/** At a larger scale, the longest label does not fit one third of the width. */
const MAX_LABEL_FONT_SCALE = 1.15;

function getOffset(coefficient: number): DimensionValue {
  return `${100 * interpolate(coefficient, STOP_COEFFICIENTS, STOP_OFFSETS, 'clamp')}%`;
}

/** Marks `coefficient` among the textbook matings. Screen readers get the same comparison from the text above it. */
export function CoiScale({ coefficient }: { coefficient: number }): ReactElement {
  const localizer = useLocalizer();
  const colors = useColors();
  const { foreground } = getToneColors(colors, getCoiTone(coefficient));
  const offset = getOffset(coefficient);

  return (
    <View aria-hidden style={styles.scale}>
      <View style={[styles.bar, { backgroundColor: colors.surfaceMuted }]}>
        <View style={[styles.bar, { width: offset, backgroundColor: foreground }]} />
        {LABELLED_MATINGS.map((mating) => (
          <View
            key={mating}
            style={[styles.tick, { left: getOffset(REFERENCE_COEFFICIENTS[mating]), backgroundColor: colors.surface }]}
          />
        ))}
        <View style={[styles.marker, { left: offset, backgroundColor: foreground, borderColor: colors.surface }]} />
      </View>
      <View style={styles.labels}>
        {LABELLED_MATINGS.map((mating) => (
          <View key={mating} style={styles.label}>
            <Text variant="badge" maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
              {formatPercent(localizer, REFERENCE_COEFFICIENTS[mating])}
            </Text>
            <Text
              variant="badge"
              color="textMuted"
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
              style={styles.matingName}
            >
              {localizer.t(`genetics.detail.scale.${mating}`)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { gap: spacing.md, paddingTop: spacing.sm },
  bar: { justifyContent: 'center', height: spacing.sm, borderRadius: radii.pill },
  tick: { position: 'absolute', width: TICK_WIDTH, height: '100%', marginLeft: -TICK_WIDTH / 2 },
  marker: {
    position: 'absolute',
    width: spacing.sm,
    height: spacing.xl,
    marginLeft: -spacing.xs,
    borderWidth: TICK_WIDTH,
    borderRadius: radii.pill,
  },
  labels: { flexDirection: 'row' },
  label: { flex: 1, alignItems: 'center' },
  matingName: { maxWidth: '100%', fontFamily: fontFamilies.regular, textAlign: 'center' },
});
