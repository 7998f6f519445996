import { cleanPageText } from '../page-text';
import {
  createSearchIndex,
  findAdjacentMatch,
  findMatchingPages,
  hasSearchableText,
} from '../search';

function searchPages(pageTexts: string[], query: string): number[] {
  const index = createSearchIndex(pageTexts.map(cleanPageText));
  return findMatchingPages(index, query).map(({ pageNumber }) => pageNumber);
}

describe('findMatchingPages', () => {
  it.each([
    ['MASSGABE', 'nach Maßgabe der Regeln'],
    ['MASSGABE', 'nach Maß-\ngabe der Regeln'],
    ['maßgabe', 'MASSGABE'],
    ['strasse', 'STRAẞE'],
    ['Kundigung', 'die Kündigung'],
    ['Kundigung', 'die Kündi-\ngung'],
    ['Kündigung', 'die Ku\u0308ndigung'],
    ['Ku\u0308ndigung', 'die Kündigung'],
    ['Kündigung', 'die K¨undigung'],
    ['Kündigung', 'die Kün\u00addigung'],
    ['§ 833', 'siehe §833'],
    ['§833', 'siehe §\u00a0833'],
    ['(a)', 'Absatz (a) gilt'],
    ['Pflicht', 'die Pﬂicht'],
    ['warmup arena', 'the warm\u2011up\narena'],
    ["rider's", 'the rider’s hand'],
    ['Soren', 'Søren'],
  ])('finds %j in %j', (query, pageText) => {
    expect(searchPages(['Contents', pageText], query)).toEqual([2]);
  });

  it.each(['(a)', '.*', '[', '\\', 'a|b'])('treats %j as plain text', (query) => {
    expect(searchPages(['a b c'], query)).toEqual([]);
  });

  it.each(['', '  ', ' - '])('finds nothing for %j', (query) => {
    expect(searchPages(['a - b'], query)).toEqual([]);
  });

  it('lists a page once, however often it matches', () => {
    expect(searchPages(['bit, bit', 'saddle', 'bit'], 'bit')).toEqual([1, 3]);
  });
});

describe('findAdjacentMatch', () => {
  const matches = findMatchingPages(createSearchIndex(['', 'bit', '', 'bit', 'bit']), 'bit');

  it.each([
    ['next', 2, 4],
    ['next', 3, 4],
    ['next', 5, 2],
    ['previous', 5, 4],
    ['previous', 2, 5],
  ] as const)('goes %s from page %i to page %i', (direction, pageNumber, expected) => {
    expect(findAdjacentMatch(matches, pageNumber, direction)?.pageNumber).toBe(expected);
  });
});

it('reports that blank pages are not searchable', () => {
  expect(hasSearchableText(createSearchIndex(['', ' ']))).toBe(false);
});
