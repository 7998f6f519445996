import { createRulebook } from '@/dev/testing/document-library';

import { compareDocuments, parsePageNumber } from '../document';

it.each([
  ['1', 1],
  [' 22 ', 22],
  ['23', null],
  ['0', null],
  ['1.5', null],
  ['1e1', null],
  ['', null],
])('parses the page number %j of 22 as %j', (text, expected) => {
  expect(parsePageNumber(text, 22)).toBe(expected);
});

it('orders documents by kind, then newest first', () => {
  const documents = [
    createRulebook('3', { kind: 'conditions' }),
    createRulebook('1'),
    createRulebook('2'),
  ];

  expect(documents.sort(compareDocuments).map(({ version }) => version)).toEqual(['2', '1', '3']);
});
