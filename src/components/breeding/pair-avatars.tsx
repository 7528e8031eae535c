import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { PairPreview, ParentPreview } from '../../domain/breeding/pair';
import { IconTile } from '../../ui/icon-tile';
import { AnimalAvatar } from '../animal-avatar';

/** The dam, then the sire. */
export function PairAvatars({ pair, size }: { pair: PairPreview; size: number }): ReactElement {
  function renderAvatar(parent: ParentPreview | null): ReactElement {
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
