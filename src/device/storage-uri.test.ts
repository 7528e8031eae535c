import { getStorageUri } from './storage-uri';

test.each([
  ['documents/data/1/pedigree.db', 'file:///mock/document/data/1/pedigree.db'],
  ['cache/Doe #12.pdf', 'file:///mock/cache/Doe%20%2312.pdf'],
  ['cache/100%.pdf', 'file:///mock/cache/100%25.pdf'],
  ['cache/Ö[1]|.pdf', 'file:///mock/cache/%C3%96%5B1%5D%7C.pdf'],
])('getStorageUri encodes %s', (path, expected) => {
  expect(getStorageUri(path)).toBe(expected);
});
