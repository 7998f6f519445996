import { z } from 'zod';

import { vaccinationSchema, type Vaccination, type Vaccine } from './animals';
import type { IsoDate } from './dates';
import { convertEmptyToNull, textFieldSchema } from './form-fields';

export interface VaccinationFormInput {
  vaccine: Vaccine;
  date: IsoDate;
  vet: string;
}
export type VaccinationFormValues = Pick<Vaccination, 'vaccine' | 'date' | 'vet'>;

export interface DoseDateRange {
  horseBirthDate: IsoDate;
  today: IsoDate;
}

export function createVaccinationFormSchema({
  horseBirthDate,
  today,
}: DoseDateRange): z.ZodType<VaccinationFormValues, VaccinationFormInput> {
  return z.object({
    vaccine: z.enum(vaccinationSchema.shape.vaccine.options, 'required'),
    date: z.iso
      .date({ error: 'dateInvalid', abort: true })
      .refine((date) => date <= today, 'dateInFuture')
      .refine((date) => date >= horseBirthDate, 'dateBeforeBirth'),
    vet: textFieldSchema.transform(convertEmptyToNull),
  });
}
