// Jest does not apply moduleNameMapper to its global setup, so @dev/ cannot be used here.
import type { Backend } from '../../dev/backend/startBackend';
import { startTestBackend } from '../../dev/backend/startTestBackend';

declare global {
  var integrationBackend: Backend;
}

export default async function startIntegrationBackend(): Promise<void> {
  globalThis.integrationBackend = await startTestBackend('integration');
  process.env.INTEGRATION_API_URL = integrationBackend.apiUrl;
  process.env.INTEGRATION_MAIL_FILE = integrationBackend.mailFile;
}
