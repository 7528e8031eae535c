import cowHead from '@lucide/lab/dist/esm/icons/cow-head';
import hedgehog from '@lucide/lab/dist/esm/icons/hedgehog';
import pig from '@lucide/lab/dist/esm/icons/pig';
import Bird from 'lucide-react-native/icons/bird';
import Cat from 'lucide-react-native/icons/cat';
import Dog from 'lucide-react-native/icons/dog';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Rabbit from 'lucide-react-native/icons/rabbit';
import Rat from 'lucide-react-native/icons/rat';
import Turtle from 'lucide-react-native/icons/turtle';

import type { IconComponent } from './icon';
import { birdPaths } from './species/bird-paths';
import { createPathIcon } from './species/create-path-icon';
import { fishPaths } from './species/fish-paths';
import { mammalPaths } from './species/mammal-paths';
import { reptilePaths } from './species/reptile-paths';

/** `iconNode` must consist of `path` elements only. */
function createLabIcon(iconNode: typeof cowHead): IconComponent {
  return createPathIcon(iconNode.map(([, attributes]) => attributes.d));
}

export const fallbackSpeciesIcon: IconComponent = PawPrint;

/** The icon of each built-in species, by species key. */
export const speciesIcons = {
  dog: Dog,
  cat: Cat,
  rabbit: Rabbit,
  horse: createPathIcon(mammalPaths.horse),
  chicken: createPathIcon(birdPaths.chicken),
  goat: createPathIcon(mammalPaths.goat),
  sheep: createPathIcon(mammalPaths.sheep),
  cattle: createLabIcon(cowHead),
  pig: createLabIcon(pig),
  alpaca: createPathIcon(mammalPaths.alpaca),
  donkey: createPathIcon(mammalPaths.donkey),
  guineaPig: createPathIcon(mammalPaths.guineaPig),
  rat: Rat,
  mouse: createPathIcon(mammalPaths.mouse),
  hamster: createPathIcon(mammalPaths.hamster),
  chinchilla: createPathIcon(mammalPaths.chinchilla),
  ferret: createPathIcon(mammalPaths.ferret),
  hedgehog: createLabIcon(hedgehog),
  duck: createPathIcon(birdPaths.duck),
  goose: createPathIcon(birdPaths.goose),
  quail: createPathIcon(birdPaths.quail),
  pigeon: createPathIcon(birdPaths.pigeon),
  budgerigar: createPathIcon(birdPaths.budgerigar),
  canary: Bird,
  cockatiel: createPathIcon(birdPaths.cockatiel),
  ballPython: createPathIcon(reptilePaths.ballPython),
  cornSnake: createPathIcon(reptilePaths.cornSnake),
  leopardGecko: createPathIcon(reptilePaths.gecko),
  crestedGecko: createPathIcon(reptilePaths.gecko),
  beardedDragon: createPathIcon(reptilePaths.beardedDragon),
  tortoise: Turtle,
  betta: createPathIcon(fishPaths.betta),
} satisfies Record<string, IconComponent>;
