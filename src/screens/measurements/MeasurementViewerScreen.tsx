import type { ReactNode } from 'react';

import { BrowserScreen } from '@/components/measurements/BrowserScreen';
import type { ScreenProps } from '@/navigation/routes';

export function MeasurementViewerScreen({ route }: ScreenProps<'MeasurementViewer'>): ReactNode {
  return <BrowserScreen title={route.params.name} url={route.params.viewerUrl} />;
}
