export const applications = {
  title: "Application",
} as const;
