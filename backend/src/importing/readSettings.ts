import { companySchema, organisationSettingsSchema, providerSchema } from '@hourwell/domain/organisation';
import { isNode, isScalar, LineCounter, parseDocument } from 'yaml';
import type { ImportNote } from './ImportReport';
import { type ImportSource, textOf } from './ImportSource';

const settingsFileSchema = organisationSettingsSchema.extend({
  company: companySchema,
  provider: providerSchema,
});

/** Reads the settings file, which is YAML or JSON. Null, with the reasons added to `errors`, if it is wrong. */
export function readSettings(
  { name: file, bytes }: Pick<ImportSource, 'name' | 'bytes'>,
  errors: ImportNote[],
) {
  const lineCounter = new LineCounter();
  const document = parseDocument(textOf(bytes), { lineCounter, prettyErrors: false });
  for (const { pos, message } of document.errors)
    errors.push({ file, row: lineCounter.linePos(pos[0]).line, column: null, message });
  if (document.errors.length > 0) return null;

  /** The line of the setting, or of the nearest one around it when it is missing. */
  function lineOf(path: PropertyKey[]): number | null {
    if (path.length === 0) return null;
    const node = document.getIn(path, true);
    return isNode(node) && node.range ? lineCounter.linePos(node.range[0]).line : lineOf(path.slice(0, -1));
  }

  // YAML takes an unquoted 0310 for a number. Where a text is expected, it is meant as written.
  for (const issue of settingsFileSchema.safeParse(document.toJS()).error?.issues ?? []) {
    const node = document.getIn(issue.path, true);
    if (
      issue.code === 'invalid_type' &&
      issue.expected === 'string' &&
      isScalar(node) &&
      typeof node.value === 'number'
    )
      node.value = node.source;
  }

  const parsed = settingsFileSchema.safeParse(document.toJS(), {
    error: (issue) => (issue.input === undefined ? 'This setting is missing' : undefined),
  });
  for (const issue of parsed.error?.issues ?? []) {
    const path = issue.code === 'unrecognized_keys' ? [...issue.path, ...issue.keys.slice(0, 1)] : issue.path;
    errors.push({ file, row: lineOf(path), column: path.join('.') || null, message: issue.message });
  }
  if (!parsed.success) return null;
  const { company, provider, ...settings } = parsed.data;
  return { organisation: { ...settings, id: company }, provider };
}
