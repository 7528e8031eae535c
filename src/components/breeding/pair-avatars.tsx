import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { AnimalSummary } from '../../domain/animals/animal';
import type { Pair } from '../../domain/breeding/pair';
import { IconTile } from '../../ui/icon-tile';
import { AnimalAvatar } from '../animal-avatar';

/** The dam, then the sire. */
export function PairAvatars({ pair, size }: { pair: Pair; size: number }): ReactElement {
  function renderAvatar(parent: AnimalSummary | null): ReactElement {
    return parent ? (
      <AnimalAvatar animal={parent} size={size} />
    ) : (
      <IconTile icon={CircleQuestionMark} tone="neutral" size={size} />
    );
  }

  return (
    <View style={{ flexDirection: 'row', gap: Math.round(size / 10) }}>
      {renderAvatar(pair.dam)}
      {renderAvatar(pair.sire)}
    </View>
  );
}
