import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import type { ParentRole } from '../../domain/animals/animal';
import type { Pair } from '../../domain/breeding/pair';
import { useLocalizer } from '../../hooks/use-localizer';
import { describeIdentity, joinDetails } from '../../i18n/animal-text';
import { ListRow } from '../../ui/list-row';
import { RowGroup } from '../../ui/row-group';
import { Section } from '../../ui/section';
import { AnimalRow } from '../animal-row';
import { PairingCoiRow } from '../genetics/pairing-coi';

/** Links to the parents of a plan or litter. */
export function PairSection({ pair }: { pair: Pair }): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const router = useRouter();

  function renderParent(role: ParentRole): ReactElement {
    const parent = pair[role];
    const roleName = t(`animals.role.${role}`);
    if (!parent) return <ListRow title={roleName} value={t('common.unknown')} />;

    return (
      <AnimalRow
        animal={parent}
        subtitle={joinDetails([roleName, describeIdentity(localizer, parent)])}
        avatarSize={40}
        onPress={() => router.navigate(`/animal/${parent.id}`)}
      />
    );
  }

  return (
    <Section title={t('animals.parents')}>
      <RowGroup>
        {renderParent('dam')}
        {renderParent('sire')}
        {pair.dam && pair.sire ? <PairingCoiRow damId={pair.dam.id} sireId={pair.sire.id} /> : null}
      </RowGroup>
    </Section>
  );
}
