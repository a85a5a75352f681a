import { plainWord } from '@hourwell/domain/input';
import { column, defineImport, refuseRepeats } from '../../server';
import { putDimensionValue } from './dimensionRepository';
import { prefixesOf, wordsOf } from './searchWords';

export const dimensionsImport = defineImport({
  kind: 'dimensions',
  columns: {
    kind: column.text(40).alias('Dimension', 'Typ'),
    code: column.text(40).alias('Kod'),
    name: column.text(100).alias('Namn'),
    active: column.yesNo().optional().alias('Aktiv'),
  },
  apply({ db, organisation: { dimensionKinds } }, rows) {
    const kindOf = (text: string) =>
      dimensionKinds.find(({ id, name }) => [id, name].map(plainWord).includes(plainWord(text)))?.id;

    for (const row of refuseRepeats(
      rows,
      'code',
      ({ kind, code }) => `${kindOf(kind) ?? kind}:${code.toLowerCase()}`,
    )) {
      const { code, name, active } = row;
      const kind = kindOf(row.kind);
      if (kind)
        putDimensionValue(db, {
          kind,
          code,
          name,
          active: active ?? true,
          prefixes: prefixesOf(wordsOf(row)),
        });
      else row.error('kind', `“${row.kind}” is not among the dimensionKinds of the settings`);
    }
  },
});
