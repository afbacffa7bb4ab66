import type { ReactNode } from 'react';

import { Pill } from '@/components/ui/Pill';

interface MeasurementStatusPillProps {
  isUpdated?: boolean;
  isDeleted?: boolean;
}

/** What happened to a measurement project at the provider since it was shared, if anything. */
export function MeasurementStatusPill({
  isUpdated,
  isDeleted,
}: MeasurementStatusPillProps): ReactNode {
  if (isDeleted) return <Pill label="Deleted" tone="error" />;
  return isUpdated && <Pill label="Updated" tone="warning" />;
}
