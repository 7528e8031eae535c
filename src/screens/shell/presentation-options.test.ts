import { getPresentationOptions } from './presentation-options';

test('a tall sheet on Android is a modal, which cannot be swiped away with unsaved text', () => {
  expect(getPresentationOptions('sheet/tall', 'android').presentation).toBe('modal');
});

test('a tall sheet on iOS is a form sheet', () => {
  expect(getPresentationOptions('sheet/tall', 'ios').presentation).toBe('formSheet');
});

test.each(['android', 'ios'])('a fitted sheet on %s has the height of its content', (platform) => {
  expect(getPresentationOptions('sheet/fitted', platform)).toMatchObject({
    presentation: 'formSheet',
    sheetAllowedDetents: 'fitToContents',
  });
});
