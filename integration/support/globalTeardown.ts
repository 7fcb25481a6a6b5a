export default async function stopIntegrationBackend(): Promise<void> {
  await globalThis.integrationBackend.stop();
}
