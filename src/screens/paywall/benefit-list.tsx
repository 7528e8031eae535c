import Network from 'lucide-react-native/icons/network';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import PawPrint from 'lucide-react-native/icons/paw-print';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalizer } from '../../hooks/use-localizer';
import { Icon } from '../../ui/icon';
import { IconTile } from '../../ui/icon-tile';
import { ListRow } from '../../ui/list-row';
import { RowGroup } from '../../ui/row-group';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';

const BENEFITS = [
  { key: 'animals', icon: PawPrint },
  { key: 'trees', icon: Network },
  { key: 'journal', icon: NotebookPen },
] as const;

export function BenefitList(): ReactElement {
  const { t } = useLocalizer();
  return (
    <View style={styles.benefits}>
      <RowGroup>
        {BENEFITS.map(({ key, icon }) => (
          <ListRow
            key={key}
            title={t(`paywall.benefit.${key}.title`)}
            titleVariant="bodyStrong"
            subtitle={t(`paywall.benefit.${key}.description`)}
            leading={<IconTile icon={icon} />}
          />
        ))}
      </RowGroup>
      <View style={styles.footnote}>
        <Icon icon={ShieldCheck} size={16} color="textMuted" />
        <Text variant="caption" color="textMuted" style={styles.footnoteText}>
          {t('paywall.ownership')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  benefits: { gap: spacing.lg },
  footnote: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  footnoteText: { flexShrink: 1 },
});
