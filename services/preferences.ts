import { z } from 'zod';

import { StoredValue } from './stored-value';
import type { ScopedStorage } from './scoped-storage';

const preferencesSchema = z.object({
  language: z.enum(['system', 'en', 'de']).catch('system'),
  theme: z.enum(['system', 'light', 'dark']).catch('system'),
});
export type Preferences = z.infer<typeof preferencesSchema>;

/** Preferences belong to the phone, so they also apply before sign-in. */
export function createPreferences(storage: ScopedStorage): StoredValue<Preferences> {
  return new StoredValue(storage, 'preferences', preferencesSchema, {
    language: 'system',
    theme: 'system',
  });
}
