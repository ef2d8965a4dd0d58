export function useRaffleVisit(): void {}
