interface SampleTag {
  readonly key: string;
  readonly name: string;
  readonly color: string;
  readonly animalKeys: readonly string[];
}

export const SAMPLE_TAGS: readonly SampleTag[] = [
  { key: 'show-team', name: 'Show team', color: '#C9921B', animalKeys: ['clover', 'hazel', 'rowan', 'sera', 'toby'] },
  {
    key: 'breeding-stock',
    name: 'Breeding stock',
    color: '#3C8D66',
    animalKeys: ['barley', 'clover', 'mallow', 'rowan', 'willow', 'ruby', 'domino', 'sahara'],
  },
  { key: 'growing-on', name: 'Growing on', color: '#4A84B8', animalKeys: ['nutmeg', 'snowdrop', 'aria'] },
  { key: 'retired', name: 'Retired', color: '#8A6FB0', animalKeys: ['pippin', 'rose'] },
];
