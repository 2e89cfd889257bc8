// Expo declares every other variable as `any`.
declare namespace NodeJS {
  interface ProcessEnv {
    CHROMIUM_PATH?: string;
    EXPO_PUBLIC_CONTACT?: string;
    EXPO_PUBLIC_RELAY_URL?: string;
  }
}
