import { parseTestLevels } from '@/dev/scripts/test-levels';

it('selects every level by default', () => {
  expect(parseTestLevels([])).toEqual(['unit', 'emulator', 'screens', 'e2e']);
});

it('orders the selected levels fastest first', () => {
  expect(parseTestLevels(['e2e', 'unit'])).toEqual(['unit', 'e2e']);
});

it('names an unknown level', () => {
  expect(() => parseTestLevels(['units'])).toThrow(
    'Unknown test level "units". Expected any of: unit, emulator, screens, e2e.',
  );
});
