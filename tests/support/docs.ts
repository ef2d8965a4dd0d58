import { readFileSync } from "node:fs";

export function readDoc(fileName: string) {
  return readFileSync(new URL(`../../docs/${fileName}`, import.meta.url), "utf8");
}

export function extractCodeBlocks(markdown: string, language: string) {
  return Array.from(markdown.matchAll(/^```(\w+)\n(.*?)^```/gms))
    .filter((match) => match[1] === language)
    .map((match) => match[2]);
}
