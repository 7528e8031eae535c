import { useLocalSearchParams } from 'expo-router';
import FileInput from 'lucide-react-native/icons/file-input';
import Network from 'lucide-react-native/icons/network';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AnimalAvatar } from '../../components/animal-avatar';
import { QueryContent } from '../../components/query-content';
import { useLocalizer } from '../../hooks/use-localizer';
import { useLongOperation } from '../../hooks/use-long-operation';
import { useOperationQuery } from '../../hooks/use-operation-query';
import { getPedigreeFileContents, sharePedigreeFile } from '../../operations/transfer/share-pedigree-file';
import { IconTile } from '../../ui/icon-tile';
import { ListRow } from '../../ui/list-row';
import { RowGroup } from '../../ui/row-group';
import { ScrollContent } from '../../ui/scroll-content';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { ShareFileScreen } from './share-file-screen';

const FACTS = [
  { name: 'complete', icon: Network },
  { name: 'private', icon: ShieldCheck },
  { name: 'direct', icon: FileInput },
] as const;

export function PedigreeFileScreen(): ReactElement {
  const { animalId } = useLocalSearchParams<{ animalId: string }>();
  const { t } = useLocalizer();
  const query = useOperationQuery(['pedigreeFile', animalId], (services) =>
    getPedigreeFileContents(services, animalId),
  );
  const sharing = useLongOperation((services, monitor) => sharePedigreeFile(services, monitor, animalId), {
    isReadOnly: true,
  });

  return (
    <ShareFileScreen title={t('transfer.pedigreeFile.title')} sharing={sharing} isDisabled={!query.isSuccess}>
      <QueryContent query={query}>
        {({ animal, animalIds }) => (
          <ScrollContent>
            <View style={styles.subject}>
              <AnimalAvatar animal={animal} size={96} />
              <Text role="heading" variant="title" style={styles.name}>
                {animal.name}
              </Text>
              <Text color="textMuted">{t('transfer.pedigreeFile.ancestorCount', { count: animalIds.length - 1 })}</Text>
            </View>
            <RowGroup>
              {FACTS.map(({ name, icon }) => (
                <ListRow
                  key={name}
                  leading={<IconTile icon={icon} size={40} />}
                  title={t(`transfer.pedigreeFile.${name}.title`)}
                  titleVariant="bodyStrong"
                  subtitle={t(`transfer.pedigreeFile.${name}.hint`)}
                />
              ))}
            </RowGroup>
          </ScrollContent>
        )}
      </QueryContent>
    </ShareFileScreen>
  );
}

const styles = StyleSheet.create({
  subject: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.md },
  name: { marginTop: spacing.sm, textAlign: 'center' },
});
