import { z } from 'zod';

import { REMINDER_KINDS } from '@/domain/reminders';

import { StoredValue } from './stored-value';
import type { ScopedStorage } from './scoped-storage';

const preferencesSchema = z.object({
  language: z.enum(['system', 'en', 'de']).catch('system'),
  theme: z.enum(['system', 'light', 'dark']).catch('system'),
  disabledReminderKinds: z.array(z.enum(REMINDER_KINDS)).catch([]),
  /** The app explains reminders unasked only once. */
  wereRemindersOffered: z.boolean().catch(false),
});
export type Preferences = z.infer<typeof preferencesSchema>;

/** Preferences belong to the phone, so they also apply before sign-in. */
export function createPreferences(storage: ScopedStorage): StoredValue<Preferences> {
  return new StoredValue(storage, 'preferences', preferencesSchema, preferencesSchema.parse({}));
}
