export const DATABASE_URL = process.env.DATABASE_URL ?? 'postgresql://localhost/windfirm';
export const REDIS_URL = process.env.REDIS_URL ?? 'redis://localhost:6379/0';

/** Returns `DATABASE_URL` with `_suffix` added to the database name. */
export function getTestDatabaseUrl(suffix: string): string {
  const url = new URL(DATABASE_URL);
  url.pathname += `_${suffix}`;
  return url.toString();
}
