import { z } from 'zod';

import { cleanText } from './text';
import { emailSchema, nameSchema, optionalNoteSchema } from './validation';

export const signInSchema = z.object({ email: emailSchema });

/** The form of a display name or an organization's name. */
export const nameFormSchema = z.object({ name: nameSchema });

/** Without an organization name, the organization is named after the person. */
export const registrationSchema = z
  .object({
    displayName: nameSchema,
    email: emailSchema,
    organizationName: z
      .string()
      .transform((text) => cleanText(text) || null)
      .pipe(nameSchema.nullable()),
  })
  .transform((fields) => ({
    ...fields,
    organizationName: fields.organizationName ?? fields.displayName,
  }));

export const facilitySchema = z.object({ name: nameSchema, instructions: optionalNoteSchema });

export type FacilityFormValues = z.input<typeof facilitySchema>;
export type FacilityFields = z.output<typeof facilitySchema>;
