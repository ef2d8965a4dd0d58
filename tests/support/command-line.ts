import { parseArgs } from "node:util";

/** Reads one `--name N` option for each key of `defaults`. */
export function parseIntegerOptions<Name extends string>(defaults: Record<Name, number>) {
  const options = Object.fromEntries(
    Object.keys(defaults).map((name) => [name, { type: "string" } as const]),
  );
  const entries = Object.entries(parseArgs({ options }).values).map(([name, text]) => {
    if (!/^\d{1,9}$/.test(String(text)))
      throw new Error(`--${name} must be an integer from 0 to 999999999, received "${text}"`);
    return [name, Number(text)];
  });
  return { ...defaults, ...Object.fromEntries(entries) } as Record<Name, number>;
}
