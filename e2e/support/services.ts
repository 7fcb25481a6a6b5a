import { z } from 'zod';

const environmentSchema = z.object({
  E2E_APP_URL: z.url(),
  E2E_API_URL: z.url(),
  E2E_MAIL_FILE: z.string(),
});

/** Returns the addresses that the global setup published. */
export function getServices() {
  const { E2E_APP_URL, E2E_API_URL, E2E_MAIL_FILE } = environmentSchema.parse(process.env);
  return { appUrl: E2E_APP_URL, apiUrl: E2E_API_URL, mailFile: E2E_MAIL_FILE };
}
