import { findVertexCover } from './vertex-cover';

test.each([
  ['a lone edge', 'ab', 'b'],
  ['a star', 'ax bx xc', 'x'],
  ['a spider, without its centre', 'xa xb xc ad be cf', 'abc'],
  ['three vertices that share two neighbours', 'ax ay bx by cx cy', 'xy'],
])('findVertexCover covers %s', (_title, edges, expected) => {
  const cover = findVertexCover(edges.split(' ').map((edge) => [...edge]));
  expect([...cover].sort().join('')).toBe(expected);
});
