import type { Country } from './countries';
import { entriesOf } from './fold';

/** Finds any of these countries' company forms in folded text. */
export function companyFormPattern(countries: readonly Country[]): RegExp {
  const patterns = countries
    .flatMap(({ companyForms }) => entriesOf(companyForms))
    .sort((a, b) => b.length - a.length)
    .map((form) => {
      const asPrinted = form.replace(/[. ]+/g, '[., ]{0,2}').replaceAll('s', '[s5]').replaceAll('o', '[o0]');
      // A long form is also found where it has run into the name.
      return form.length > 5 ? asPrinted : `\\b${asPrinted}`;
    });
  return new RegExp(`(?:${patterns.join('|')})(?![a-z])\\.?`);
}
