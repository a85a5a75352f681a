import { z } from 'zod';

const required = z.string('is missing').trim().min(1, 'is missing');

const appConfigSchema = z.object({
  serverUrl: required
    .pipe(z.string().regex(/^https:\/\/[^\s/]+/, 'must be an https:// address'))
    .transform((url) => url.replace(/\/+$/, '')),
  firebaseApiKey: required,
  firebaseProjectId: required,
  bugsnagApiKey: required,
  /** Android only. Without it, routes are drawn without a map. */
  googleMapsApiKey: z.string().trim().default(''),
});

export type AppConfig = z.infer<typeof appConfigSchema>;

/** The release's settings, or what is wrong with them. */
export function readAppConfig(json: unknown): { config: AppConfig } | { problems: string[] } {
  const result = appConfigSchema.safeParse(json);
  return result.success
    ? { config: result.data }
    : { problems: result.error.issues.map(({ path, message }) => `${path.join('.')} ${message}`) };
}
