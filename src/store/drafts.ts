import type { RecordStore } from './recordStore';

/** The composer's unsent input. This type is a storage format: see docs/architecture.md. */
export interface Draft {
  text: string;
  replyToId?: string;
}

/** Applies `changes` to the project's draft, and removes a draft that is left empty. */
export function updateDraft(
  drafts: RecordStore<Draft>,
  projectId: string,
  changes: Partial<Draft>,
): void {
  const draft = { text: '', ...drafts.getEntry(projectId), ...changes };
  drafts.setEntry(projectId, draft.text !== '' || draft.replyToId ? draft : undefined);
}
