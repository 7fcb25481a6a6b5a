import type { PushRequest, PushResult } from '@/domain/records';

export type PushItem = PushRequest['items'][number];

export interface PushExchange {
  item: PushItem;
  result: PushResult;
}
