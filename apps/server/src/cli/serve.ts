import { createServer } from '../server';
import { readSettings } from '../settings';
import { openStorage } from '../storage';
import { runUntilStopped, WEB_DIR } from './run-until-stopped';

export async function serve(): Promise<void> {
  const settings = readSettings(process.env);
  const storage = await openStorage(settings);
  const server = await createServer(
    { ...storage, settings, now: () => new Date(), print: console.log, demo: false },
    WEB_DIR,
  );
  await runUntilStopped(server, (url) => console.log(`Listening on ${url}`));
}
