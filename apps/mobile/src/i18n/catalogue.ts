/** The shape that a translation must have: the English keys, each with any text. */
export type Catalogue<English> = {
  [Key in keyof English]: English[Key] extends string ? string : Catalogue<English[Key]>;
};
