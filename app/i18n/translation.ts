/** Filipino nouns have no plural form, so the English `days_one` and `days_other` share the key `days`. */
type FilipinoKey<Key> = Key extends `${infer Base}_${"one" | "other"}` ? Base : Key;

/** The shape of a Filipino text file: a missing or surplus key does not compile. */
export type Translation<English> = {
  [Key in keyof English as FilipinoKey<Key>]: English[Key] extends string
    ? string
    : Translation<English[Key]>;
};
