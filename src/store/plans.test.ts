import { buildDocumentListItem, buildPlan } from '@dev/testing/documentBuilders';

import { collectPlanVersions, findPlan, mergeLatestVersion } from './plans';

const VERSION_1 = buildPlan({ version: 1 });
const VERSION_2 = buildPlan({ version: 2 });

test.each([
  ['Level 1', 'level  1 ', true],
  ['Level 1', 'LEVEL1', true],
  ["Dana's bath", 'Dana’s bath', true],
  ['Unit 1 2', 'Unit 12', false],
])('findPlan matches "%s" with "%s": %s', (planName, typedName, isMatch) => {
  const plan = buildDocumentListItem(buildPlan({ planName }));

  expect(findPlan([plan], typedName) === plan).toBe(isMatch);
});

test('mergeLatestVersion keeps the highest version when a stale copy follows it', () => {
  const document = mergeLatestVersion(VERSION_1, [VERSION_2, VERSION_1]);

  expect(document).toEqual({ ...VERSION_1, latestVersion: 2, latestDocumentId: VERSION_2.id });
});

test('collectPlanVersions lists a reposted version once, with its original note', () => {
  const posts = [
    { document: VERSION_1, body: 'First draft' },
    { document: VERSION_2, body: '' },
    { document: VERSION_1, body: '' },
  ];

  expect(collectPlanVersions(posts, 'Level 1')).toEqual([
    { document: VERSION_2, note: '' },
    { document: VERSION_1, note: 'First draft' },
  ]);
});
