// app.config.ts imports this file, so the entitlements and the bundle agree on these values.

/** The iOS bundle identifier and the Android application id. */
export const APP_ID = process.env.EXPO_PUBLIC_APP_ID || 'com.example.jotday';

/** The widget extension computes the same value as `group.` plus its own bundle identifier. */
export const APP_GROUP_ID = `group.${APP_ID}.widget`;
