/** Every permission that the app may hold, with its reason. */
export const ANDROID_PERMISSIONS: Record<string, string> = {
  "android.permission.ACCESS_COARSE_LOCATION": "checks the country at sign-in",
  "android.permission.ACCESS_NETWORK_STATE": "detects that the phone is offline",
  "android.permission.CAMERA": "photographs the ID and the selfie",
  "android.permission.INTERNET": "reaches the server",
  "android.permission.POST_NOTIFICATIONS": "shows reminders and updates",
  "android.permission.RECEIVE_BOOT_COMPLETED": "schedules the reminders again after a restart",
  "android.permission.USE_BIOMETRIC": "asks for the unlock before a credit code or a payout",
  "android.permission.USE_FINGERPRINT": "asks for the same unlock before Android 9",
};

/** Each reason is the text that iOS shows, from app.json. */
export const IOS_PERMISSIONS: string[] = [
  "NSCameraUsageDescription",
  "NSFaceIDUsageDescription",
  "NSLocationWhenInUseUsageDescription",
  // expo-dev-launcher adds this key, and a build phase that removes it from release builds.
  "NSLocalNetworkUsageDescription",
];

/** Google Play's Financial Services policy bans these in apps that offer personal loans. */
export const PLAY_BANNED_PERMISSIONS: string[] = [
  "android.permission.ACCESS_FINE_LOCATION",
  "android.permission.QUERY_ALL_PACKAGES",
  "android.permission.READ_CONTACTS",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.READ_MEDIA_IMAGES",
  "android.permission.READ_MEDIA_VIDEO",
  "android.permission.READ_PHONE_NUMBERS",
  "android.permission.WRITE_EXTERNAL_STORAGE",
];
