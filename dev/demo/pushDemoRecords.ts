import { createHash, randomUUID } from 'node:crypto';

import axios from 'axios';

import type { DemoRecords } from './types';

const TABLES = ['trees', 'assessments', 'scans'] as const;

/** Pushes `records` and uploads their files to the account that holds `token`. */
export async function pushDemoRecords(
  apiUrl: string,
  token: string,
  records: DemoRecords,
): Promise<void> {
  const http = axios.create({ baseURL: apiUrl, headers: { Authorization: `Bearer ${token}` } });
  for (const table of TABLES) {
    const items = records[table].map((record) => ({
      id: randomUUID(),
      table,
      recordId: record.id,
      op: 'upsert',
      updatedAt: record.updatedAt,
      record,
    }));
    await http.post('/sync/push', { items });
  }
  for (const [route, content] of records.files) {
    const body = Buffer.from(content);
    await http.put(route, body, {
      params: { sizeBytes: body.length, md5: createHash('md5').update(body).digest('hex') },
      headers: { 'Content-Type': 'application/octet-stream' },
    });
  }
}
