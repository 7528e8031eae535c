import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AddRow } from '../../components/add-row';
import { AnimalRow } from '../../components/animal-row';
import { AnimalCoiRow } from '../../components/genetics/animal-coi';
import { ParentPicker } from '../../components/parent-picker';
import { PARENT_ROLES, type ParentRole } from '../../domain/animals/animal';
import { useLocalizer } from '../../hooks/use-localizer';
import { useOperation } from '../../hooks/use-operation';
import { useSheet } from '../../hooks/use-sheet';
import type { AnimalDetail } from '../../operations/animals/get-animal-detail';
import { linkParent } from '../../operations/animals/link-parent';
import { RowGroup } from '../../ui/row-group';
import { Section } from '../../ui/section';
import { spacing } from '../../ui/tokens';

export function ParentsSection({ animal }: { animal: AnimalDetail }): ReactElement {
  const { t } = useLocalizer();
  const router = useRouter();
  const { openSheet } = useSheet();
  const linking = useOperation(linkParent);

  function openPicker(role: ParentRole): void {
    openSheet(
      <ParentPicker child={animal} role={role} onSelect={(parentId) => linking.run(animal.id, role, parentId)} />,
      'tall',
    );
  }

  return (
    <Section title={t('animals.parents')}>
      <View style={styles.cards}>
        {PARENT_ROLES.map((role) => {
          const parent = animal[role];
          return (
            <RowGroup key={role} style={styles.card}>
              {parent ? (
                <AnimalRow
                  animal={parent}
                  subtitle={t(`animals.role.${role}`)}
                  avatarSize={40}
                  onPress={() => router.navigate(`/animal/${parent.id}`)}
                />
              ) : (
                <AddRow
                  label={t(`animals.detail.addParent.${role}`)}
                  subtitle={t('common.unknown')}
                  onPress={() => openPicker(role)}
                />
              )}
            </RowGroup>
          );
        })}
      </View>
      <RowGroup>
        <AnimalCoiRow animal={animal} />
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  // The cards share a row while both names fit on one line, and otherwise wrap to full width.
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  card: { flexGrow: 1, minWidth: '48%', maxWidth: '100%' },
});
