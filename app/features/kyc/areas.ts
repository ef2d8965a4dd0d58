import type { Area, City } from "@lending/core/api/addresses.ts";

const ABBREVIATIONS = new Map([
  ["brgy", "barangay"],
  ["sta", "santa"],
  ["sto", "santo"],
]);

/** A city is followed by its province, because many towns share a name. */
export function formatArea(area: Area | City): string {
  return "province" in area && area.province ? `${area.name}, ${area.province}` : area.name;
}

/** Ignores case, accents, punctuation and word order. Matches in the name precede matches in the province. */
export function searchAreas<Item extends Area>(areas: Item[], searchText: string): Item[] {
  const terms = splitWords(searchText);
  function matchesTerms(text: string): boolean {
    const normalizedText = splitWords(text).join(" ");
    return terms.every((term) => normalizedText.includes(term));
  }
  const matches = areas.filter((area) => matchesTerms(formatArea(area)));
  return [
    ...matches.filter(({ name }) => matchesTerms(name)),
    ...matches.filter(({ name }) => !matchesTerms(name)),
  ];
}

function splitWords(text: string): string[] {
  const unaccentedText = text.normalize("NFD").replaceAll(/\p{M}/gu, "");
  const words = unaccentedText.toLowerCase().match(/[a-z\d]+/g) ?? [];
  return words.map((word) => ABBREVIATIONS.get(word) ?? word);
}
