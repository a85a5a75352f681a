export const withoutAccents = (text: string) => text.normalize('NFD').replace(/\p{M}/gu, '');

/** The runs of letters and digits, in lower case. Search indexes store them, so the rule must stay. */
export const wordsIn = (text: string): string[] => text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];

/** A heading, a choice or a name without its letter case, spaces and punctuation. */
export const plainWord = (text: string) => wordsIn(text).join('');
