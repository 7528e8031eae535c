import type { ReactElement } from 'react';

import type { NodeLayout } from '../../domain/pedigree/chart-layout';
import { getEmptySlot, type EmptySlot, type Pedigree } from '../../domain/pedigree/pedigree';
import { AnimalNode } from './animal-node';
import { ContinueButton } from './continue-button';
import { UnknownNode } from './unknown-node';

export interface ChartCallbacks {
  onOpenAnimal: (animalId: string) => void;
  onContinueFrom: (animalId: string) => void;
  onFillSlot: (slot: EmptySlot) => void;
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
    return <UnknownNode layout={layout} onPress={slot ? () => onFillSlot(slot) : undefined} />;
  }

  const hasParent = animal.sireId !== null || animal.damId !== null;
  return (
    <>
      <AnimalNode layout={layout} animal={animal} pedigree={pedigree} onPress={() => onOpenAnimal(animal.id)} />
      {layout.continueFrame && hasParent ? (
        <ContinueButton
          frame={layout.continueFrame}
          animalName={animal.name}
          onPress={() => onContinueFrom(animal.id)}
        />
      ) : null}
    </>
  );
}
