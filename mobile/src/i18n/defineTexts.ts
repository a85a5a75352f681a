export const LANGUAGES = ['en', 'sv'] as const;
export type Language = (typeof LANGUAGES)[number];

export interface TextTree {
  [key: string]: string | TextTree;
}

type WithoutPlural<Key> = Key extends `${infer Stem}_${'zero' | 'one' | 'other'}` ? Stem : Key;

/** The dotted path of every text. `days_one` and `days_other` are `days`, chosen by `count`. */
export type TextKey<Tree> = string extends keyof Tree
  ? string
  : {
      [Key in keyof Tree & string]: Tree[Key] extends string
        ? WithoutPlural<Key>
        : `${Key}.${TextKey<Tree[Key]>}`;
    }[keyof Tree & string];

export type Translate<Tree> = (key: TextKey<Tree>, values?: Record<string, string | number>) => string;

export interface Texts<Tree extends TextTree = TextTree> {
  namespace: string;
  en: Tree;
  sv: Tree;
}

/** The `t` of some texts, for functions that are handed it. */
export type TranslateOf<T extends Texts> = Translate<T['en']>;

/**
 * A feature's words in both languages; Swedish must have every key that English has. The refusal `feature/reason`
 * is told with `refusals.<reason>`. Values can be formatted: `{{from, date}}`, `{{short, minutes}}`, `{{days, number}}`.
 */
export const defineTexts = <Tree extends TextTree>(
  namespace: string,
  texts: { en: Tree; sv: NoInfer<Tree> },
): Texts<Tree> => ({ namespace, ...texts });
