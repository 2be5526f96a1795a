type Translation<Source> = {
  [Key in keyof Source]: Source[Key] extends string ? string : Translation<Source[Key]>;
};

interface Namespace<English> {
  en: English;
  nl: NoInfer<Translation<English>>;
  de: NoInfer<Translation<English>>;
}

/**
 * Declares the texts of one area. `nl` and `de` must have exactly the keys of `en`.
 *
 * Entries under the key `errors` translate API error codes; see `getErrorMessage`.
 */
export function defineNamespace<const English>(namespace: Namespace<English>): Namespace<English> {
  return namespace;
}
