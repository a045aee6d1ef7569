/** `E2E_PORT` is the first of three ports. */
export const API_PORT = Number(process.env.E2E_PORT ?? 4000);
export const SMTP_PORT = API_PORT + 1;
export const PREVIEW_PORT = API_PORT + 2;

export const API_URL = `http://localhost:${API_PORT}`;
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
