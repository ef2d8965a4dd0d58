export type EventCounter = ReturnType<typeof createEventCounter>;

export function createEventCounter() {
  const counts: Record<string, number> = {};
  return {
    counts,
    countEvent: (name: string, increment = 1) => {
      counts[name] = (counts[name] ?? 0) + increment;
    },
  };
}

export function formatCounts(counts: Record<string, number>) {
  return Object.keys(counts)
    .sort()
    .map((name) => `${String(counts[name]).padStart(7)}  ${name}`)
    .join("\n");
}
