export const LANGUAGES = ["en", "fil"] as const;
export type Language = (typeof LANGUAGES)[number];
