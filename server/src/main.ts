import { runCommand } from './command.ts';
import { startSchedules } from './jobs/queue.ts';
import { openProductionContext } from './production.ts';
import { createServer } from './server.ts';
import { SettingsError } from './settings.ts';

await runCommand(async () => {
  const context = await openProductionContext();
  const server = await createServer(context);
  await startSchedules(context);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());
  await server.listen({ host: context.settings.HOST, port: context.settings.PORT }).catch((error: Error) => {
    throw new SettingsError(`Cannot listen on HOST and PORT (${error.message}).`);
  });
});
