/// <reference types="expo/types" />

declare namespace NodeJS {
  /** A release build fails unless these are set; see plugins/withReleaseUrlValidation.ts. */
  interface ProcessEnv {
    EXPO_PUBLIC_API_URL: string;
    EXPO_PUBLIC_TERMS_URL: string;
    EXPO_PUBLIC_PRIVACY_URL: string;
  }
}
