import type { ReactNode } from 'react';

import { Pill } from '@/components/ui/Pill';

/** What happened to a measurement project at the provider since it was shared, if anything. */
export function MeasurementStatusPill({
  isUpdated,
  isDeleted,
}: {
  isUpdated?: boolean;
  isDeleted?: boolean;
}): ReactNode {
  if (isDeleted) return <Pill label="Deleted" tone="error" />;
  return isUpdated && <Pill label="Updated" tone="warning" />;
}
