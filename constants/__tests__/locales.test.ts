import { GERMAN_MESSAGES } from '@/constants/locales/de/messages';
import { ENGLISH_MESSAGES } from '@/constants/locales/en/messages';

/** Returns one `key: placeholders` line for each message. */
function listPlaceholders(messages: object, keyPrefix = ''): string[] {
  return Object.entries(messages).flatMap(([key, value]) => {
    if (typeof value !== 'string') return listPlaceholders(value, `${keyPrefix}${key}.`);
    const placeholders = new Set(value.match(/{{\w+}}/g));
    // A plural form may spell its number out.
    if (key.endsWith('_one')) placeholders.delete('{{count}}');
    return `${keyPrefix}${key}: ${[...placeholders].sort().join()}`;
  });
}

it('uses the same placeholders in German as in English', () => {
  expect(listPlaceholders(GERMAN_MESSAGES).sort()).toEqual(
    listPlaceholders(ENGLISH_MESSAGES).sort(),
  );
});
