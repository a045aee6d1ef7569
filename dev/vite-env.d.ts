/// <reference types="vite/client" />

interface ImportMetaEnv {
  readonly API_URL: string;
}
