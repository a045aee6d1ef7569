import { readFileSync } from 'node:fs';

import { APP_VERSION } from './appVersion';

it.each([
  ['android/app/build.gradle', /versionName "(.*)"/g],
  ['ios/Couvert.xcodeproj/project.pbxproj', /MARKETING_VERSION = (.*);/g],
])('equals the store version in %s', (path, pattern) => {
  const matches = [...readFileSync(path, 'utf8').matchAll(pattern)];

  expect(new Set(matches.map(match => match[1]))).toEqual(
    new Set([APP_VERSION]),
  );
});
