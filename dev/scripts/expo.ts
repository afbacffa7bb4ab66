import type { Command, Environment } from './processes';

// Otherwise the CLI needs Expo's servers to start, and asks for an Expo account.
export const EXPO_ENVIRONMENT: Environment = { EXPO_OFFLINE: process.env.EXPO_OFFLINE ?? '1' };

export function buildExpoCommand(...args: string[]): Command {
  return [process.execPath, require.resolve('expo/bin/cli'), ...args];
}
