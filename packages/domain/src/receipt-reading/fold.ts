const PLAIN_LETTERS: Record<string, string> = { ø: 'o', æ: 'a', ß: 's', ł: 'l', ð: 'o' };

/** Lower case without accents, which recognition often misses. Every character keeps its place. */
export const fold = (text: string) =>
  text.replace(/[^ -@[-~]/g, (character) => {
    const plain = character.normalize('NFKD').toLowerCase().charAt(0);
    return PLAIN_LETTERS[plain] ?? plain;
  });

export const lettersOf = (text: string) => fold(text).replace(/[^a-z]/g, '');

/** The entries of a list that is separated by commas, folded. */
export const entriesOf = (list?: string) => (list ? fold(list).split(', ') : []);
