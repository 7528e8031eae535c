import { matchesTreeName } from './deletion-confirmation';

test.each(["Zoë's Lops", 'Zoë’s Lops', "zoe's lops", " Zoë's  Lops "])('matchesTreeName accepts "%s"', (typedName) => {
  expect(matchesTreeName(typedName, "Zoë's Lops")).toBe(true);
});

test.each(['', "Zoë's", "Zoë's Lops 2"])('matchesTreeName rejects "%s"', (typedName) => {
  expect(matchesTreeName(typedName, "Zoë's Lops")).toBe(false);
});
