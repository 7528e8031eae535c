import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AnimalAvatar } from '../../components/animal-avatar';
import { SexIcon } from '../../components/sex-icon';
import type { AnimalSummary } from '../../domain/animals/animal';
import type { NodeLayout } from '../../domain/pedigree/chart-layout';
import { countOccurrences, isRepeatOrigin, type Pedigree } from '../../domain/pedigree/pedigree';
import { ROOT_POSITION } from '../../domain/pedigree/pedigree-positions';
import { useLocalizer } from '../../hooks/use-localizer';
import { joinDetails } from '../../i18n/animal-text';
import { Text } from '../../ui/text';
import { radii, sizes, spacing } from '../../ui/tokens';
import { useColors } from '../../ui/use-colors';
import { ChartButton } from './chart-button';
import { getNodeLabel } from './describe-relation';

/** The most characters that fit one line of a regular node in the larger font. */
const MAX_SHORT_NAME_LENGTH = 13;

interface AnimalNodeProps {
  layout: NodeLayout;
  animal: AnimalSummary;
  pedigree: Pedigree;
  onPress: () => void;
}

export function AnimalNode({ layout, animal, pedigree, onPress }: AnimalNodeProps): ReactElement {
  const { t } = useLocalizer();
  const colors = useColors();
  const { position, frame, isCompact } = layout;
  const isRoot = position === ROOT_POSITION;
  const occurrenceCount = countOccurrences(pedigree, animal.id);
  const isRepeated = occurrenceCount > 1;
  const birthYear = animal.birthDate?.slice(0, 'YYYY'.length);
  const hasAccent = isRoot || isRepeatOrigin(pedigree, position);
  const accentStyle = { borderWidth: 2 * sizes.border, borderColor: isRoot ? colors.primary : colors.warning };

  return (
    <ChartButton
      frame={frame}
      label={getNodeLabel(t, position, animal.name)}
      details={joinDetails([animal.sex !== 'unknown' && t(`animals.sex.${animal.sex}`), birthYear])}
      hint={isRepeated ? t('pedigree.node.repeatHint', { occurrenceCount }) : undefined}
      backgroundColor="surface"
      onPress={onPress}
    >
      <View style={[styles.content, isCompact && styles.compactContent]}>
        <View style={[styles.outline, { borderColor: colors.border }, hasAccent && accentStyle]} />
        <AnimalAvatar animal={animal} size={isCompact ? 32 : 42} />
        <View style={[styles.texts, isCompact && styles.row]}>
          <Text
            variant="name"
            numberOfLines={2}
            allowFontScaling={false}
            style={[
              animal.name.length > MAX_SHORT_NAME_LENGTH ? styles.longName : styles.name,
              isCompact && styles.texts,
            ]}
          >
            {animal.name}
          </Text>
          <View style={styles.row}>
            <SexIcon sex={animal.sex} size={13} />
            {birthYear ? (
              <Text variant="caption" color="textMuted" allowFontScaling={false}>
                {birthYear}
              </Text>
            ) : null}
            {isRepeated ? (
              <View style={[styles.repeatBadge, { backgroundColor: colors.warningMuted }]}>
                <Text variant="badge" color="warning" allowFontScaling={false}>
                  {t('pedigree.node.repeatBadge', { occurrenceCount })}
                </Text>
              </View>
            ) : null}
          </View>
        </View>
      </View>
    </ChartButton>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingLeft: 10, paddingRight: 8 },
  compactContent: { paddingLeft: 6 },
  outline: { position: 'absolute', inset: 0, borderWidth: sizes.border, borderRadius: radii.button },
  texts: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { fontSize: 16, lineHeight: 20 },
  longName: { fontSize: 13, lineHeight: 16 },
  repeatBadge: { marginLeft: 'auto', paddingHorizontal: 6, paddingVertical: 1, borderRadius: radii.input },
});
