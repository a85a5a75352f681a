import type { Country } from './Country';
import { europeanCountries } from './europeanCountries';
import { nordicCountries } from './nordicCountries';
import { overseasCountries } from './overseasCountries';

export type * from './Country';

/** Of two that fit a receipt equally well, the earlier is taken. */
export const countries: Country[] = [...nordicCountries, ...europeanCountries, ...overseasCountries];

export const allLanguages = [...new Set(countries.flatMap(({ languages }) => languages))];
