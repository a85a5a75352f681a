import { fold, lettersOf } from './fold';
import type { Name } from './nameIn';
import type { Row } from './Row';
import type { Vocabulary } from './Vocabulary';

export type NamePart = Name & { row: Row; index: number };

const MOST_PARTS = 3;
/** Of the usual height of a row. */
export const LOGO_SIZE = 1.25;

/** As `Bar & Restaurant`, which says what a business is but not which. */
export function isTradeOnly(text: string, vocabulary: Vocabulary): boolean {
  const { meanings, unknownLetters } = vocabulary(fold(text));
  return meanings.includes('trade') && unknownLetters <= 1;
}

/** A logo stacks its words closely, in one large size. */
function isStacked(above: NamePart, below: NamePart, usualHeight: number): boolean {
  const [lower, higher] = [Math.min(above.height, below.height), Math.max(above.height, below.height)];
  return (
    lower > LOGO_SIZE * usualHeight &&
    higher < 1.35 * lower &&
    /\p{Ll}/u.test(above.text) === /\p{Ll}/u.test(below.text) &&
    below.row.y - above.row.y < 1.6 * higher &&
    lettersOf(above.text + below.text).length <= 30
  );
}

/** A name takes two rows when one of them cannot stand alone: `& Sons`, `Restaurant Ltd`, `Hotel`. */
function continues(above: Name, below: Name, vocabulary: Vocabulary, companyForm: RegExp): boolean {
  if (companyForm.test(fold(above.text)) || above.confidence < 0.85 || /^\([^)]*\)$/.test(below.text))
    return false;
  if (/&$|^the$/i.test(above.text) || /^(&|\(\w+\)|(of|at|by|and) )/.test(below.text)) return true;
  if (isTradeOnly(above.text, vocabulary)) return true;
  const { meanings, unknownLetters } = vocabulary(
    fold(below.text)
      .replace(companyForm, '')
      .replace(/\(.*\)/, ''),
  );
  const isGeneric =
    unknownLetters <= 3 && !/\d$/.test(below.text) && (meanings.includes('trade') || meanings.length === 0);
  return isGeneric && (companyForm.test(fold(below.text)) || meanings.length > 0);
}

/** Groups the neighbouring rows that make up one name. */
export function joinNameParts(
  parts: readonly NamePart[],
  vocabulary: Vocabulary,
  companyForm: RegExp,
  usualHeight: number,
) {
  function goesOn(group: readonly NamePart[], part: NamePart): boolean {
    const above = group.at(-1);
    if (above?.index !== part.index - 1 || group.length === MOST_PARTS) return false;
    const isRestated = lettersOf(part.text).includes(lettersOf(above.text));
    const endsInTrade = group.length > 1 && isTradeOnly(above.text, vocabulary);
    if (isRestated || (endsInTrade && !isTradeOnly(part.text, vocabulary))) return false;
    return isStacked(above, part, usualHeight) || continues(above, part, vocabulary, companyForm);
  }

  const groups: [NamePart, ...NamePart[]][] = [];
  for (const part of parts) {
    const group = groups.at(-1);
    if (group && goesOn(group, part)) group.push(part);
    else groups.push([part]);
  }
  return groups;
}
