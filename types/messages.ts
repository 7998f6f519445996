export type AppLanguage = 'en' | 'de';

/** The keys of the English `Source`, with any text. */
export type TranslationOf<Source> = {
  [Key in keyof Source]: Source[Key] extends string ? string : TranslationOf<Source[Key]>;
};
