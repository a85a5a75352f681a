import { z } from 'zod';

/** An id that is safe as one segment of a document or file path. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,159}$/);

/** Free text of bounded length. Half of a surrogate pair cannot be stored, so it is refused. */
export const textSchema = (maxLength: number) =>
  z
    .string()
    .max(maxLength)
    .trim()
    .regex(/^[^\uD800-\uDFFF]*$/u);

const nameSchema = textSchema(60).min(1);

/** One name for both languages, or one for each. */
export const bilingualNameSchema = z.union([
  nameSchema.transform((name) => ({ en: name, sv: name })),
  z.strictObject({ en: nameSchema, sv: nameSchema }),
]);

export const payrollCodeSchema = textSchema(40).min(1);

/** Where the next page of a list starts; null for the first page. */
export const cursorSchema = z.string().max(400).nullable().default(null);

export interface Page<Item> {
  items: Item[];
  next: string | null;
}
