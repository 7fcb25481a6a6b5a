import axios, { HttpStatusCode } from 'axios';

import type { AuthSession } from '@/domain/records';

import { buildDemoInventory } from './buildDemoRecords';
import { ASSESSOR_NAME } from './demoVisit';
import { pushDemoRecords } from './pushDemoRecords';

export const DEMO_LOGIN = { email: 'arborist@example.com', password: 'windfirm-demo' };

/** Creates and fills the demo account. An existing one is left as it is, with any edits. */
export async function seedDemoAccount(apiUrl: string): Promise<void> {
  const { status, data: session } = await axios.post<AuthSession>(
    `${apiUrl}/auth/register`,
    { ...DEMO_LOGIN, displayName: ASSESSOR_NAME },
    {
      validateStatus: (code) =>
        code < HttpStatusCode.BadRequest || code === HttpStatusCode.Conflict,
    },
  );
  if (status === HttpStatusCode.Conflict) return;
  try {
    await pushDemoRecords(apiUrl, session.token, buildDemoInventory(session.user.id));
  } catch (error) {
    // A partly filled account would be skipped on the next start.
    await axios.delete(`${apiUrl}/me`, { headers: { Authorization: `Bearer ${session.token}` } });
    throw error;
  }
}
