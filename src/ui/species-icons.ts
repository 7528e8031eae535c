import Bird from 'lucide-react-native/icons/bird';
import Cat from 'lucide-react-native/icons/cat';
import Dog from 'lucide-react-native/icons/dog';
import Fish from 'lucide-react-native/icons/fish';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Rabbit from 'lucide-react-native/icons/rabbit';
import Rat from 'lucide-react-native/icons/rat';
import Turtle from 'lucide-react-native/icons/turtle';

import type { IconComponent } from './icon';

export const fallbackSpeciesIcon: IconComponent = PawPrint;

/** The icon of each built-in species, by species key. */
export const speciesIcons = {
  dog: Dog,
  cat: Cat,
  rabbit: Rabbit,
  horse: PawPrint,
  chicken: Bird,
  goat: PawPrint,
  sheep: PawPrint,
  cattle: PawPrint,
  pig: PawPrint,
  alpaca: PawPrint,
  donkey: PawPrint,
  guineaPig: PawPrint,
  rat: Rat,
  mouse: Rat,
  hamster: PawPrint,
  chinchilla: PawPrint,
  ferret: PawPrint,
  hedgehog: PawPrint,
  duck: Bird,
  goose: Bird,
  quail: Bird,
  pigeon: Bird,
  budgerigar: Bird,
  canary: Bird,
  cockatiel: Bird,
  ballPython: PawPrint,
  cornSnake: PawPrint,
  leopardGecko: PawPrint,
  crestedGecko: PawPrint,
  beardedDragon: PawPrint,
  tortoise: Turtle,
  betta: Fish,
} satisfies Record<string, IconComponent>;
