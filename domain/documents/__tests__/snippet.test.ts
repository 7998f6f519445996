import fc from 'fast-check';

import { createSnippet, type Snippet } from '../snippet';
import { foldText } from '../text-folding';

function getSnippet(text: string, query: string): Snippet {
  return createSnippet({ text, foldedText: foldText(text) }, query);
}

function formatSnippet(text: string, query: string): string {
  const { segments } = getSnippet(text, query);
  return segments.map((segment) => (segment.isMatch ? `[${segment.text}]` : segment.text)).join('');
}

it.each([
  ['Größe nach Maßgabe der Regel', 'massgabe', 'Größe nach [Maßgabe] der Regel'],
  ['the warm-up arena', 'warmup', 'the [warm-up] arena'],
  ['ﬁrst Pﬂicht', 'licht', 'ﬁrst P[ﬂicht]'],
  ['🐴 a horse', 'horse', '🐴 a [horse]'],
  ['a bit and a Bit', 'bit', 'a [bit] and a [Bit]'],
])('highlights the original spelling in %j', (text, query, expected) => {
  expect(formatSnippet(text, query)).toBe(expected);
});

it('shortens a long page at word boundaries', () => {
  const text = `${'horsemanship '.repeat(9)}bit${' horsemanship'.repeat(20)}`;

  expect(formatSnippet(text, 'bit')).toBe(
    `… horsemanship horsemanship [bit]${' horsemanship'.repeat(8)}\u00a0…`,
  );
});

it('counts occurrences beyond the snippet', () => {
  expect(getSnippet(`bit ${'saddle '.repeat(50)} bit`, 'bit').occurrenceCount).toBe(2);
});

it('highlights text that contains the query, whatever precedes it', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 200 }), (prefix) => {
      const { segments } = getSnippet(`${prefix} Zügel`, 'zugel');
      expect(segments.find(({ isMatch }) => isMatch)?.text).toBe('Zügel');
    }),
    { seed: 5 },
  );
});
