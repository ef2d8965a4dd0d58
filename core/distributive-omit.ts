/** Omits `Key` from each member of a union. `Omit` itself keeps only the keys that all members share. */
export type DistributiveOmit<Union, Key extends keyof Union> = Union extends unknown
  ? Omit<Union, Key>
  : never;
