import { config } from 'dotenv';
import { readSettings } from './settings';
import { startServer } from './startServer';

async function main(): Promise<void> {
  config({ quiet: true });
  const server = await startServer(readSettings(process.env));
  await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  await server.close();
}

main().catch(({ message }: Error) => {
  console.error(message);
  process.exit(1);
});
