import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { RootStackParams } from './routes';

export const Stack = createNativeStackNavigator<RootStackParams>();

// A card that slides up. A native modal would cover the dialogs and sheets of the overlay host.
export const SLIDE_UP_OPTIONS = { animation: 'slide_from_bottom' } as const;
