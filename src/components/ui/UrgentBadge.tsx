import type { ReactElement } from 'react';

import { Badge } from './Badge';

/** The assessor's urgent priority. It appears beside the status and does not change it. */
export function UrgentBadge(): ReactElement {
  return <Badge label="Urgent" tone="critical" icon="flag" />;
}
