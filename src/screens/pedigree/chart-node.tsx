import type { ReactElement } from 'react';

import { hasKnownParent } from '../../domain/genetics/pairing';
import type { NodeLayout } from '../../domain/pedigree/chart-layout';
import { getEmptySlot, type EmptySlot, type Pedigree } from '../../domain/pedigree/pedigree';
import { isPlannedLitter } from '../../domain/pedigree/planned-litter';
import { AnimalNode } from './animal-node';
import { ContinueButton } from './continue-button';
import { PlannedLitterNode } from './planned-litter-node';
import { UnknownNode } from './unknown-node';

export interface ChartCallbacks {
  onOpenAnimal: (animalId: string) => void;
  onContinueFrom: (animalId: string) => void;
  onFillSlot?: (slot: EmptySlot) => void;
}

interface ChartNodeProps extends ChartCallbacks {
  layout: NodeLayout;
  pedigree: Pedigree;
}

export function ChartNode({
  layout,
  pedigree,
  onOpenAnimal,
  onContinueFrom,
  onFillSlot,
}: ChartNodeProps): ReactElement {
  const animal = pedigree.animalsByPosition.get(layout.position);
  if (!animal) {
    const slot = getEmptySlot(pedigree, layout.position);
    return <UnknownNode layout={layout} onPress={slot && onFillSlot ? () => onFillSlot(slot) : undefined} />;
  }
  if (isPlannedLitter(animal)) return <PlannedLitterNode frame={layout.frame} />;

  return (
    <>
      <AnimalNode layout={layout} animal={animal} pedigree={pedigree} onPress={() => onOpenAnimal(animal.id)} />
      {layout.continueFrame && hasKnownParent(animal) ? (
        <ContinueButton
          frame={layout.continueFrame}
          animalName={animal.name}
          onPress={() => onContinueFrom(animal.id)}
        />
      ) : null}
    </>
  );
}
