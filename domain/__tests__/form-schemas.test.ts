import { notesFormSchema } from '@/domain/notes-form';
import { profileFormSchema } from '@/domain/profile-form';
import { createVaccinationFormSchema } from '@/domain/vaccination-form';

import {
  ACCEPTED_NOTES_CASES,
  ACCEPTED_PROFILE_CASES,
  ACCEPTED_VACCINATION_CASES,
  HORSE_BIRTH_DATE,
  REFUSED_NOTES_CASES,
  REFUSED_PROFILE_CASES,
  REFUSED_VACCINATION_CASES,
  TODAY,
} from './form-cases';

describe.each([
  {
    formName: 'profile',
    schema: profileFormSchema,
    validInput: {
      street: 'Mühlenweg 8',
      zip: '42929',
      city: 'Wermelskirchen',
      phone: '',
      email: 'clara@example.org',
      club: '',
    },
    acceptedCases: ACCEPTED_PROFILE_CASES,
    refusedCases: REFUSED_PROFILE_CASES,
  },
  {
    formName: 'vaccination',
    schema: createVaccinationFormSchema({ horseBirthDate: HORSE_BIRTH_DATE, today: TODAY }),
    validInput: { vaccine: 'influenza', date: '2024-04-12', vet: '' },
    acceptedCases: ACCEPTED_VACCINATION_CASES,
    refusedCases: REFUSED_VACCINATION_CASES,
  },
  {
    formName: 'notes',
    schema: notesFormSchema,
    validInput: { notes: '' },
    acceptedCases: ACCEPTED_NOTES_CASES,
    refusedCases: REFUSED_NOTES_CASES,
  },
])('the $formName form', ({ schema, validInput, acceptedCases, refusedCases }) => {
  it.each(acceptedCases)('accepts $name', ({ field, typed, saved }) => {
    expect(schema.parse({ ...validInput, [field]: typed })).toHaveProperty(field, saved);
  });

  it.each(refusedCases)('refuses $name', ({ field, typed, error }) => {
    const result = schema.safeParse({ ...validInput, [field]: typed });

    expect(result.error?.issues).toMatchObject([{ path: [field], message: error }]);
  });
});

it('refuses a dose dated tomorrow', () => {
  const schema = createVaccinationFormSchema({ horseBirthDate: '2015-05-03', today: '2026-04-01' });

  const result = schema.safeParse({ vaccine: 'influenza', date: '2026-04-02', vet: '' });

  expect(result.error?.issues).toMatchObject([{ message: 'dateInFuture' }]);
});
