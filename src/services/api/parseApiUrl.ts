/** Returns the configured API address without a trailing slash. A release requires HTTPS. */
export function parseApiUrl(value: unknown, { isRelease }: { isRelease: boolean }): string {
  const schemes = isRelease ? ['https://'] : ['https://', 'http://'];
  if (typeof value !== 'string' || !schemes.some((scheme) => value.startsWith(scheme))) {
    throw new Error(`EXPO_PUBLIC_API_URL must start with ${schemes.join(' or ')}, got ${value}`);
  }
  return value.replace(/\/+$/, '');
}
