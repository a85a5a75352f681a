import { z } from 'zod';
import { defineRefusals } from '../refusal';

export const companySchema = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^[a-z0-9][a-z0-9-]{1,39}$/, 'Use 2 to 40 letters a-z, digits and hyphens');

/** The organisation's id for a company identifier as it was typed, or null when it cannot be one. */
export const parseCompany = (typed: string) => companySchema.safeParse(typed.replace(/\s/g, '')).data ?? null;

export const providerSchema = z.strictObject({
  issuer: z.url().regex(/^https:|^http:\/\/(127\.0\.0\.1|localhost)[:/]/, 'Use an https address'),
  clientId: z.string().min(1),
  clientSecret: z.string().min(1).nullable().default(null),
  scopes: z
    .array(z.string())
    .refine((scopes) => scopes.includes('openid'), 'Must include openid')
    .default(['openid', 'email', 'profile']),
  /** Finds the person at their first sign-in. Without it, a verified e-mail address does. */
  match: z
    .strictObject({ claim: z.string().min(1), to: z.enum(['email', 'employeeNumber']) })
    .nullable()
    .default(null),
});

/** The organisation's OpenID Connect provider. It is kept apart from the settings, which the app receives. */
export type Provider = z.infer<typeof providerSchema>;

export const signInRefusal = defineRefusals('sign-in', [
  'unknown-company',
  'provider-unavailable',
  'not-verified',
  'not-employed',
]);
