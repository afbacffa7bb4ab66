import type { CrashReporter } from '@/services/types';

/** Reports corrupt `json` and returns null for it, since an exception would stop every launch. */
export function parseStoredValue<Value>(json: string, crashReporter: CrashReporter): Value | null {
  try {
    return JSON.parse(json);
  } catch {
    // The parser's own error may quote message text.
    crashReporter.reportError(new Error(`stored value of length ${json.length} is not valid JSON`));
    return null;
  }
}
