export function usePaymentReturn(): void {}
