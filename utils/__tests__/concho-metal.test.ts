import { getConchoMetal } from '@/utils/concho-metal';

it.each([
  ['Goldmedaille Trail', 'gold'],
  ['BRONZE', 'bronze'],
  ['Silber', 'silver'],
  [null, 'silver'],
])('draws %s in %s', (text, metal) => {
  expect(getConchoMetal(text)).toBe(metal);
});
