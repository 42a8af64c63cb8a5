import { writeFileSync } from 'node:fs';
import { version } from '../package.json';

// Xcode cannot read package.json, as Gradle does.
writeFileSync(
  'ios/Snipwell/Version.xcconfig',
  `// Generated from package.json by \`npm version\`.
MARKETING_VERSION = ${version}
CURRENT_PROJECT_VERSION = ${version}
`,
);
