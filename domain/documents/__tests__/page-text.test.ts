import { cleanPageText, splitIntoChunks, splitIntoPages } from '../page-text';

it.each([
  ['die Kündi-\ngung', 'die Kündigung'],
  ['Start-\nund Ziel', 'Start- und Ziel'],
  ['Baden-\nWürttemberg', 'Baden-Württemberg'],
  ['Zu\u0308\u00ad\ngel', 'Zügel'],
  [' one\ntwo\f\u0000three ', 'one two three'],
])('cleans %j to %j', (extractedText, expected) => {
  expect(cleanPageText(extractedText)).toBe(expected);
});

it('splits a page that exceeds a Firestore record', () => {
  const chunks = splitIntoChunks(['€'.repeat(600_000)]);

  expect(chunks.map((chunk) => Buffer.byteLength(chunk))).toEqual([750_000, 750_000, 300_001]);
});

it('does not split a surrogate pair', () => {
  expect(splitIntoChunks([`${'a'.repeat(249_999)}🐴`])[1]).toBe('🐴\f');
});

it('restores the pages, empty ones included, from their chunks', () => {
  const text = splitIntoChunks(['one', '', 'three', '']).join('');

  expect(splitIntoPages(text)).toEqual({ pageTexts: ['one', '', 'three', ''], remainder: '' });
});
