import { readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import { json } from 'node:stream/consumers';

/** A suite only translates: it calls the same functions as the app. */
interface Suite {
  answer(testCase: unknown): unknown;
}

async function replay(name = ''): Promise<void> {
  const names = readdirSync(join(__dirname, 'suites')).map((file) => basename(file, '.ts'));
  if (!names.includes(name))
    throw new Error(`Choose one of: ${names.join(', ')}. Cases go to standard input as a JSON array.`);
  const suite = (await import(`./suites/${name}.ts`)) as Suite;
  const answers: unknown[] = [];
  for (const testCase of (await json(process.stdin)) as unknown[]) answers.push(await suite.answer(testCase));
  console.log(JSON.stringify(answers));
}

replay(process.argv[2]).catch((error: unknown) => {
  console.error((error as Error).message);
  process.exitCode = 1;
});
