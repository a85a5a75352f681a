import type { Language } from '../languages';

export type DateOrder = 'dmy' | 'mdy' | 'ymd';

/** How one country's receipts are written, and what gives them away. */
export interface Country {
  code: string;
  currency: string;
  /** What stands beside an amount in place of the currency's code. */
  signs: string[];
  languages: Language[];
  /** In per cent, recent former rates included. */
  vatRates: number[];
  /** The international calling code. */
  phone: number;
  /** The ending of its web addresses. */
  domain: string;
  /** Separated by commas. A form matches with or without its stops and spaces. */
  companyForms: string;
  /** The country and its largest places, separated by commas. */
  places: string;
  /** Tax numbers, postcodes and the like, in folded text. */
  marks: RegExp[];
  /** Habits that a few other countries share. */
  hints?: RegExp[];
  /** Day first, unless given. */
  dateOrder?: DateOrder;
  /** Prices are printed without the decimals that the currency has. */
  wholeAmounts?: boolean;
  /** The registered company is taken as the merchant, rather than the name over the door. */
  namedByCompany?: boolean;
}
