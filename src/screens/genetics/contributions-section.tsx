import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AnimalAvatar } from '../../components/animal-avatar';
import { AnimalName } from '../../components/animal-name';
import { getCoiTone } from '../../components/genetics/coi-tone';
import { useLocalizer } from '../../hooks/use-localizer';
import { joinDetails } from '../../i18n/animal-text';
import { formatPercent } from '../../i18n/coi-text';
import type { AncestorContribution, InbreedingDetail } from '../../operations/genetics/get-inbreeding-detail';
import { Button } from '../../ui/button';
import { ProgressBar } from '../../ui/progress-bar';
import { RowGroup } from '../../ui/row-group';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

interface ContributionRowProps extends AncestorContribution {
  totalCoefficient: number;
}

function ContributionRow({ ancestor, coefficient, totalCoefficient }: ContributionRowProps): ReactElement {
  const localizer = useLocalizer();
  const router = useRouter();
  const share = coefficient / totalCoefficient;
  const valueText = formatPercent(localizer, coefficient);
  const shareText = localizer.t('genetics.detail.share', { share: formatPercent(localizer, share) });
  return (
    <Touchable
      feedback="highlight"
      aria-label={[ancestor.name, valueText, shareText].join(', ')}
      onPress={() => router.navigate(`/animal/${ancestor.id}`)}
      style={styles.row}
    >
      <AnimalAvatar animal={ancestor} size={44} />
      <View style={styles.content}>
        <View style={styles.texts}>
          <View style={styles.name}>
            <AnimalName animal={ancestor} />
          </View>
          <Text variant="bodyStrong">{valueText}</Text>
        </View>
        <ProgressBar progress={share} tone={getCoiTone(totalCoefficient)} label={shareText} />
      </View>
    </Touchable>
  );
}

interface ContributionsSectionProps {
  contributions: InbreedingDetail['contributions'];
  totalCoefficient: number;
  onShowMore: () => void;
}

/** Each bar is the ancestor's share of `totalCoefficient`. */
export function ContributionsSection({
  contributions: { rows, totalCount },
  totalCoefficient,
  onShowMore,
}: ContributionsSectionProps): ReactElement | null {
  const { t, formatNumber } = useLocalizer();
  if (totalCount === 0) return null;
  return (
    <Section title={joinDetails([t('genetics.detail.commonAncestors'), formatNumber(totalCount)])}>
      <RowGroup>
        {rows.map((contribution) => (
          <ContributionRow key={contribution.ancestor.id} {...contribution} totalCoefficient={totalCoefficient} />
        ))}
        {rows.length < totalCount ? <Button variant="plain" label={t('common.showMore')} onPress={onShowMore} /> : null}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md, paddingEnd: spacing.lg },
  content: { flex: 1, gap: spacing.sm },
  texts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  name: { flexGrow: 1, flexBasis: '65%' },
});
