/** The words that tills print in one language. Each entry is a list separated by commas. */
export interface Language {
  words: Partial<{
    /** What is left to pay once everything is counted in. It outranks a plain total. */
    due: string;
    total: string;
    subtotal: string;
    /** The amount without VAT. */
    net: string;
    vat: string;
    including: string;
    excluding: string;
    /** Brings in the VAT's share of a total. */
    ofWhich: string;
    rounding: string;
    tip: string;
    fee: string;
    discount: string;
    /** What was handed over, which can be more than the total. */
    cash: string;
    card: string;
    /** As on a card slip. */
    amount: string;
    change: string;
    /** Cash taken out with a card purchase. */
    withdrawal: string;
    /** Labels of figures that are not what the purchase cost. */
    otherFigure: string;
    /** The title of a receipt for money paid back. */
    refund: string;
    date: string;
    /** When a stay, a parking or a ride began, and when it ended. */
    startDate: string;
    endDate: string;
    /** Labels of dates that are not the day of the purchase. */
    otherDate: string;
    /** Titles and labels near the top, which are not the merchant's name. */
    heading: string;
    /** What can stand just before the merchant's name. */
    welcome: string;
    /** Kinds of business, as part of a name. */
    trade: string;
    /** Words that only help to tell the language. */
    common: string;
  }>;
  /** From January on; forms of one month are separated by spaces. Their beginnings count too. */
  months?: string;
  /** Which of å, ä, ö, ø and ü it has. On other receipts those come from specks on the paper. */
  markedLetters?: string;
  /** Finds where a street address begins, in folded text. */
  street?: RegExp;
}

export type Meaning = keyof Language['words'];
