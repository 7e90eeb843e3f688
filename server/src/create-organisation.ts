import { parseArgs } from 'node:util';
import { EmailSchema, NameSchema } from '@patrol/domain/schemas/primitives';
import * as v from 'valibot';
import { runCommand } from './command.ts';
import { createOrganisation } from './features/organisation/service.ts';
import { parseInput } from './http/api-error.ts';
import { openProductionContext } from './production.ts';
import { closeContext } from './server.ts';

const OPTIONS = {
  name: { type: 'string' },
  'admin-name': { type: 'string' },
  'admin-email': { type: 'string' },
} as const;
const OptionsSchema = v.strictObject({ name: NameSchema, 'admin-name': NameSchema, 'admin-email': EmailSchema });

await runCommand(async () => {
  const { values } = parseArgs({ options: OPTIONS, strict: false });
  const { name, 'admin-name': adminName, 'admin-email': adminEmail } = parseInput(OptionsSchema, values);
  const context = await openProductionContext();
  const { invitationUrl } = await createOrganisation(context, { name, adminName, adminEmail });
  await closeContext(context);
  console.log(`Created ${name}. ${adminName} sets a password with this link, within 3 days:\n${invitationUrl}`);
});
