export const OTP_LENGTH: number = 6;
export const OTP_LIFETIME_MINUTES: number = 5;
export const OTP_RESEND_SECONDS: number = 60;
export const MAX_OTPS_PER_DAY: number = 10;
export const MAX_OTP_ATTEMPTS: number = 5;
export const SIGN_IN_LOCK_MINUTES: number = 15;
