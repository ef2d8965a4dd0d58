import * as fc from "fast-check";
import { z } from "zod";
import type { Field, JsonSchema } from "./openapi.ts";

const SAMPLE_OPTIONS = { seed: 7, numRuns: 6 };
const NESTING_DEPTH = 1500;

const SPECIAL_TEXTS = ["\0", "a\r\nb", " ", "%", "\\", "a'b\"c", "a & !b:* | (", "__proto__"];
const NUMERALS = [
  "0",
  "-1",
  "1e999",
  "0x10",
  "٣",
  "999999.999999999999",
  "0.0000000000001",
  "9".repeat(3000),
];
const DAYS = ["0000-00-00", "1000-01-01", "2027-02-29", "2999-12-31"];
const INSTANTS = ["0000-01-01T00:00:00+23:59", "9999-12-31T23:59:59.999999999-23:59", "2027-02-30T00:00:00Z"];
const MAX_ID = "FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF";
const IDS_AND_CURSORS = ["00000000-0000-0000-0000-000000000000", MAX_ID, `9999999999999_${MAX_ID}`];
const RANDOM_TEXTS = await fc.sample(fc.string({ unit: "binary", minLength: 1 }), SAMPLE_OPTIONS);

/** What a URL can carry. */
const STRINGS = [SPECIAL_TEXTS, NUMERALS, DAYS, INSTANTS, IDS_AND_CURSORS, RANDOM_TEXTS].flat();

const NUMBERS = [0, -1, 0.5, 2 ** 31, 2 ** 53, -(2 ** 53), Number.MAX_VALUE, Number.MIN_VALUE];
const SPECIAL_VALUES = ["", "\ud800", null, true, [], {}, [1], { toString: null }];
const DEEP_VALUES = [
  JSON.parse("[".repeat(NESTING_DEPTH) + "]".repeat(NESTING_DEPTH)),
  JSON.parse('{"a":'.repeat(NESTING_DEPTH) + "0" + "}".repeat(NESTING_DEPTH)),
];
const RANDOM_VALUES = await fc.sample(fc.jsonValue(), SAMPLE_OPTIONS);
const JSON_VALUES = [STRINGS, NUMBERS, SPECIAL_VALUES, DEEP_VALUES, RANDOM_VALUES].flat();

/** Seeded values for `field`, divided by whether its schema in the OpenAPI document accepts them. */
export function generateFieldValues({ location, schema }: Field, exampleValue: unknown) {
  const validator = z.fromJSONSchema(schema);
  const values = [
    ...(location === "body" ? JSON_VALUES : STRINGS),
    ...listBoundaryValues(schema),
    ...listNestedValues(schema, exampleValue),
  ];
  return {
    validValues: values.filter((value) => validator.safeParse(value).success),
    invalidValues: values.filter((value) => !validator.safeParse(value).success),
  };
}

/** The values at each of the schema's limits, and just past them. */
function listBoundaryValues({ minimum, maximum, maxLength }: JsonSchema) {
  return [
    ...(minimum === undefined ? [] : [minimum, minimum - 1]),
    ...(maximum === undefined ? [] : [maximum, maximum + 1]),
    ...(maxLength === undefined ? [] : ["ñ".repeat(maxLength), "ñ".repeat(maxLength + 1)]),
  ];
}

/** Copies of an object with one property replaced. */
function listNestedValues({ properties = {} }: JsonSchema, exampleValue: unknown) {
  if (typeof exampleValue !== "object" || exampleValue === null) return [];
  return Object.keys(exampleValue).flatMap((name) =>
    [...JSON_VALUES, ...listBoundaryValues((properties[name] ?? {}) as JsonSchema)].map((value) => ({
      ...exampleValue,
      [name]: value,
    })),
  );
}
