import type { Document, DocumentListItem } from '@/api/types';
import { splitWords, toPlainPunctuation } from '@/lib/text';

export interface PlanVersion {
  document: Document;
  note: string;
}

/** Mirrors the server's `normalize_name`, so that the form can predict the version offline. */
function normalizePlanName(name: string): string {
  const words = splitWords(toPlainPunctuation(name.normalize('NFKC')).toUpperCase());
  // Only a space between two digits is significant.
  return words.join(' ').replace(/(?<!\d) | (?!\d)/g, '');
}

export function findPlan(
  plans: DocumentListItem[] | undefined,
  planName: string | null,
): DocumentListItem | undefined {
  if (!planName) return undefined;
  const normalizedName = normalizePlanName(planName);
  return plans?.find(
    ({ document }) => normalizePlanName(document?.planName ?? '') === normalizedName,
  );
}

export function isOutdated({ version, latestVersion }: Document): boolean {
  return (version ?? 0) < (latestVersion ?? 0);
}

/** Gives `document` the highest `latestVersion` that it or any of `otherVersions` reports. */
export function mergeLatestVersion(
  document: Document,
  otherVersions: (Document | null | undefined)[],
): Document {
  let source = document;
  for (const other of otherVersions) {
    if (other && (other.latestVersion ?? 0) > (source.latestVersion ?? 0)) source = other;
  }
  const { latestVersion, latestDocumentId } = source;
  return { ...document, latestVersion, latestDocumentId };
}

/** Each version of `planName` in `posts` once, newest first, with its first non-empty note. */
export function collectPlanVersions(
  posts: (Pick<DocumentListItem, 'document' | 'body'> | undefined)[],
  planName: string | null,
): PlanVersion[] {
  const versions = new Map<string, PlanVersion>();
  for (const post of posts) {
    if (post?.document?.planName !== planName) continue;
    const note = versions.get(post.document.id)?.note || post.body;
    versions.set(post.document.id, { document: post.document, note });
  }
  return Array.from(versions.values()).sort(
    (a, b) => (b.document.version ?? 0) - (a.document.version ?? 0),
  );
}
