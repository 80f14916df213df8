import { z } from 'zod';

function createFormSchema(text: z.ZodString) {
  return z.object({ answers: z.array(z.object({ text })), shouldSave: z.boolean() });
}

/** A server may accept an empty answer to a challenge, so only the other fields are required. */
export const SIGN_IN_FORM_SCHEMAS = {
  username: createFormSchema(z.string().trim().min(1, 'Enter a username.')),
  password: createFormSchema(z.string().min(1, 'Enter the password.')),
  passphrase: createFormSchema(z.string().min(1, 'Enter the passphrase.')),
  challenge: createFormSchema(z.string()),
};

export type SignInForm = z.infer<typeof SIGN_IN_FORM_SCHEMAS.challenge>;
