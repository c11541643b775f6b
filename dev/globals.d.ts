declare namespace NodeJS {
  interface ProcessEnv {
    [name: `UNDERSTUDY_${string}`]: string | undefined;
    CHROMIUM_PATH?: string;
    EXPO_PUBLIC_BACKEND_HOST?: string;
    EXPO_PUBLIC_PORT_OFFSET?: string;
  }
}
