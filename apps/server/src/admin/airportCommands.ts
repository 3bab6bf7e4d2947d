import { text } from 'node:stream/consumers';
import { emailSchema, newPasswordSchema } from '@airfield/domain/accounts/schemas';
import { newAirportSchema } from '@airfield/domain/airports/schemas';
import { ROLES, roleSchema, SCOPES, scopeSchema } from '@airfield/domain/members/schemas';
import { createListParameterSchema } from '@airfield/domain/records/pagination';
import { nameSchema } from '@airfield/domain/records/schemas';
import type { Command } from 'commander';
import { z } from 'zod';
import { hashPassword } from '../features/accounts/passwords.ts';
import { createAirport } from '../features/airports/createAirport.ts';
import { addMember } from '../features/members/addMember.ts';
import { parseOptions } from './parseOptions.ts';
import { withAirport, withDatabase } from './withDatabase.ts';

const memberOptionsSchema = z.object({
  icao: z.string(),
  email: emailSchema,
  name: nameSchema,
  role: roleSchema,
  scopes: createListParameterSchema(scopeSchema),
});

async function readPasswordHash(): Promise<string> {
  if (process.stdin.isTTY) console.error("Type the new user's password, then Enter and Ctrl-D:");
  const result = newPasswordSchema.safeParse((await text(process.stdin)).replace(/\r?\n$/, ''));
  if (!result.success) throw new Error(`password on standard input: ${result.error.issues[0]?.message}`);
  return hashPassword(result.data);
}

export function registerAirportCommands(program: Command): void {
  program
    .command('create-airport')
    .description('create an airport with the default categories')
    .requiredOption('--icao <code>', 'such as KJFK')
    .requiredOption('--name <name>')
    .requiredOption('--timezone <zone>', 'IANA name, such as America/New_York')
    .action(async (options: unknown) => {
      const input = parseOptions(newAirportSchema, options);
      const airport = await withDatabase((database) => createAirport(database, input));
      console.log(`Created ${airport.icao} with id ${airport.id}.`);
    });

  program
    .command('add-member')
    .description(
      "add a member, or change their role and scopes; a new user's password comes on standard input",
    )
    .requiredOption('--icao <code>')
    .requiredOption('--email <address>')
    .requiredOption('--name <name>')
    .requiredOption('--role <role>', ROLES.join(', '))
    .requiredOption('--scopes <list>', SCOPES.join(','))
    .action(async (options: unknown) => {
      const { icao, ...member } = parseOptions(memberOptionsSchema, options);
      await withAirport(icao, ({ database, airportId }) =>
        addMember(database, { ...member, airportId, getPasswordHash: readPasswordHash }),
      );
      console.log(`${member.email} has the role ${member.role} at ${icao}.`);
    });
}
