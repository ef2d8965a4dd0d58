export const kyc = {
  title: "Set up your profile",
} as const;
