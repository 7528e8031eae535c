import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { AnimalSummary } from '../domain/animals/animal';
import type { Tag } from '../domain/tags/tag';
import { useLocalizer } from '../hooks/use-localizer';
import { useToday } from '../hooks/use-today';
import { describeAge, joinDetails, preventLineBreaks } from '../i18n/animal-text';
import { SelectionIndicator } from '../ui/selection-indicator';
import { Text } from '../ui/text';
import { spacing } from '../ui/tokens';
import { Touchable } from '../ui/touchable';
import { useIsLargeText } from '../ui/use-is-large-text';
import { AnimalAvatar } from './animal-avatar';
import { AnimalName } from './animal-name';
import { SaleBadge } from './sale-badge';
import { TagLabels } from './tag-labels';

/** At a font scale of 1. In a narrower window the sale badge moves below the text. */
const MIN_WIDTH_FOR_TRAILING_BADGE = 350;
const LARGE_TEXT_AVATAR_SIZE = 40;

interface AnimalRowProps {
  animal: AnimalSummary;
  /** Defaults to the birth date and age. */
  subtitle?: string;
  tags?: readonly Tag[];
  hasSaleBadge?: boolean;
  trailing?: ReactNode;
  /** A badge below the text. */
  footer?: ReactNode;
  /** What a screen reader says for `trailing` or `footer`. */
  trailingLabel?: string;
  avatarSize?: number;
  /** Makes the row a checkbox. */
  isSelected?: boolean;
  onPress: () => void;
  onLongPress?: () => void;
}

export function AnimalRow({
  animal,
  subtitle,
  tags = [],
  hasSaleBadge = false,
  trailing,
  footer,
  trailingLabel,
  avatarSize = 52,
  isSelected,
  ...pressProps
}: AnimalRowProps): ReactElement {
  const localizer = useLocalizer();
  const { t, formatDate } = localizer;
  const today = useToday();
  const { width, fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const isCheckbox = isSelected !== undefined;
  const isBadgeTrailing = width / fontScale >= MIN_WIDTH_FOR_TRAILING_BADGE;
  const saleStatus = hasSaleBadge && animal.saleStatus !== 'not_for_sale' ? animal.saleStatus : null;
  const details =
    subtitle ??
    joinDetails(
      [animal.birthDate && formatDate(animal.birthDate), describeAge(localizer, animal, today)].map(preventLineBreaks),
    );
  const labelParts = [
    animal.name,
    animal.sex !== 'unknown' && t(`animals.sex.${animal.sex}`),
    details,
    ...tags.map((tag) => tag.name),
    saleStatus && t(`sales.status.${saleStatus}`),
    trailingLabel,
  ];

  return (
    <Touchable
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-checked={isSelected}
      feedback="highlight"
      style={styles.row}
      {...pressProps}
    >
      {isCheckbox ? <SelectionIndicator role="checkbox" isSelected={isSelected} /> : null}
      {isCheckbox && isLargeText ? null : (
        <AnimalAvatar animal={animal} size={isLargeText ? LARGE_TEXT_AVATAR_SIZE : avatarSize} />
      )}
      <View style={styles.text}>
        <AnimalName animal={animal} />
        {details === '' ? null : (
          <Text variant="caption" color="textMuted">
            {details}
          </Text>
        )}
        <TagLabels tags={tags} />
        {saleStatus && !isBadgeTrailing ? (
          <View style={styles.stackedBadge}>
            <SaleBadge status={saleStatus} />
          </View>
        ) : null}
        {footer ? <View style={styles.stackedBadge}>{footer}</View> : null}
      </View>
      {isBadgeTrailing ? <SaleBadge status={saleStatus} /> : null}
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  text: { flexGrow: 1, flexShrink: 1 },
  stackedBadge: { alignItems: 'flex-start', paddingTop: spacing.xs },
});
