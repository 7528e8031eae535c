import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Pairing } from '../../domain/genetics/pairing';
import { useInbreeding } from '../../hooks/use-inbreeding';
import { useLocalizer } from '../../hooks/use-localizer';
import { type CoiSubject, describeCompleteness } from '../../i18n/coi-text';
import { Badge } from '../../ui/badge';
import { Icon } from '../../ui/icon';
import { rowStyles } from '../../ui/row-styles';
import { MAX_HEADER_FONT_SCALE, Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { CoiBadge } from './coi-badge';

interface CoiRowProps {
  pairing: Pairing;
  subject: CoiSubject;
  /** Omits the completeness, for a card that already shows it. */
  isCompact?: boolean;
  onPress: () => void;
}

/** The COI of the offspring of `pairing`, its main cause and the completeness of the pedigree, for a `RowGroup`. */
export function CoiRow({ pairing, subject, isCompact = false, onPress }: CoiRowProps): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { data: inbreeding, isError } = useInbreeding(pairing);
  const status = t(isError ? 'common.error.loadTitle' : 'common.loading');
  const isStacked = useIsLargeText() && !isCompact;

  return (
    <Touchable feedback="highlight" onPress={onPress} style={[rowStyles.row, styles.row]}>
      <View style={styles.lines}>
        <View style={styles.result}>
          {inbreeding ? (
            <CoiBadge coefficient={inbreeding.coefficient} subject={subject} />
          ) : (
            <Badge label={t(`genetics.coi.${subject}.title`)} />
          )}
          {inbreeding?.closestCommonAncestor ? (
            <Text
              variant="captionMedium"
              numberOfLines={isStacked ? undefined : 2}
              maxFontSizeMultiplier={isCompact ? MAX_HEADER_FONT_SCALE : undefined}
              style={isStacked ? styles.stackedCause : styles.cause}
            >
              {t('genetics.bothSides', { name: inbreeding.closestCommonAncestor.name })}
            </Text>
          ) : null}
        </View>
        {isCompact ? null : (
          <Text variant="caption" color="textMuted">
            {inbreeding ? describeCompleteness(localizer, inbreeding.completeness) : status}
          </Text>
        )}
      </View>
      <Icon icon={ChevronRight} size={18} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingEnd: spacing.md },
  lines: { flex: 1, gap: spacing.xs },
  result: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm, rowGap: spacing.xs },
  cause: { flexGrow: 1, flexBasis: 140 },
  stackedCause: { flexBasis: '100%' },
});
