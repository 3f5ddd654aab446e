import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { compileWatchApp, WATCH_SOURCE } from './compileWatchApp';

writeFileSync(
  join(WATCH_SOURCE, 'watchApp.generated.ts'),
  `// Written by \`npm run generate:watch\`.\nexport const watchApp = ${JSON.stringify(compileWatchApp(), null, 2)};\n`,
);
