import { ROLES } from '@furasira/contract/rules/accounts';
import { SPECIALTIES } from '@furasira/contract/rules/slots';
import { TIERS } from '@furasira/contract/rules/tiers';
import { Argument, Command, InvalidArgumentError, Option } from 'commander';
import { describeFailure } from './failure';
import { addHoliday, listHolidays, removeHoliday } from './holidays';
import { importHolidaysFile } from './imports/holidays';
import { importMedicinesFile } from './imports/medicines';
import { importPharmaciesFile } from './imports/pharmacies';
import { importStockFile } from './imports/stock';
import { addPharmacy, listPharmacies } from './pharmacies';
import { grantRole, listStaff, revokeRole } from './roles';
import { giveTier, takeTier } from './tiers';
import { requireName } from './typed-values';

const WHO = ['<who>', 'a phone number or e-mail address'] as const;
const DATE = ['<date>', 'such as 25/12/2027'] as const;
const PHARMACY = ['--pharmacy <pharmacy>', 'its number, id or name'] as const;

const wholeNumber =
  (least: number, most: number) =>
  (typed: string): number => {
    if (/^\d+$/.test(typed) && Number(typed) >= least && Number(typed) <= most) return Number(typed);
    throw new InvalidArgumentError(`Give a whole number from ${least} to ${most}.`);
  };

function declareImports(ops: Command): void {
  const imports = ops
    .command('import')
    .description('import medicines, pharmacies, stock or holidays from a file');
  const importOf = (what: string, description: string): Command =>
    imports
      .command(what)
      .description(description)
      .argument('<file>', 'CSV or xlsx, as docs/imports.md describes')
      .option('--dry-run', 'say what would change, and write nothing');
  importOf('medicines', 'add products to the catalogue').action(importMedicinesFile);
  importOf('pharmacies', 'add or update pharmacies').action(importPharmaciesFile);
  importOf('stock', 'set prices and availability')
    .option(...PHARMACY)
    .action(importStockFile);
  importOf('holidays', 'add public holidays').action(importHolidaysFile);
}

function declareEdits(ops: Command): void {
  const add = ops.command('add').description('add a pharmacy or a holiday');
  add
    .command('pharmacy')
    .description('add one pharmacy; its staff then set its hours and stock in the app')
    .requiredOption('--name <name>', 'as on its sign')
    .requiredOption('--lat <degrees>', 'such as 12.6335')
    .requiredOption('--lng <degrees>', 'such as -8.0005')
    .option('--phone <number>', 'the number that patients call')
    .option('--district <name>', 'by default, the nearest')
    .action(addPharmacy);
  add
    .command('holiday')
    .description('declare a public holiday')
    .argument(...DATE)
    .argument('<name>', 'as pharmacies will read it', requireName)
    .action(addHoliday);

  const remove = ops.command('remove').description('remove a holiday');
  remove
    .command('holiday')
    .description('make a day an ordinary one again')
    .argument(...DATE)
    .action(removeHoliday);
}

function declareRights(ops: Command): void {
  const grant = ops.command('grant').description('grant a role or a tier');
  grant
    .command('role')
    .description('make someone staff; a change of role signs them out everywhere')
    .argument(...WHO)
    .addArgument(new Argument('<role>', 'what they do').choices(ROLES.filter((role) => role !== 'patient')))
    .option('--name <name>', 'their full name, if the account has none', requireName)
    .option(...PHARMACY)
    .addOption(new Option('--specialty <specialty>', 'of a doctor or provider').choices(SPECIALTIES))
    .option('--place <place>', 'where a doctor or provider receives patients', requireName)
    .action(grantRole);
  grant
    .command('tier')
    .description('give a subscription, or extend it')
    .argument(...WHO)
    .addArgument(new Argument('<tier>', 'the subscription').choices(TIERS.filter((tier) => tier !== 'none')))
    .option('--months <count>', 'by default, the tier’s usual length', wholeNumber(1, 120))
    .action(giveTier);

  const revoke = ops.command('revoke').description('revoke a role or a tier');
  revoke
    .command('role')
    .description('make someone a patient again, and sign them out')
    .argument(...WHO)
    .action(revokeRole);
  revoke
    .command('tier')
    .description('end a subscription now')
    .argument(...WHO)
    .action(takeTier);
}

function declareLists(ops: Command): void {
  const list = ops.command('list').description('list pharmacies, staff or holidays');
  list
    .command('pharmacies')
    .description('with their numbers and ids')
    .argument('[words]', 'part of a name or district')
    .action(listPharmacies);
  list.command('staff').description('everyone who has a role').action(listStaff);
  list
    .command('holidays')
    .description('those of one year')
    .argument('[year]', 'by default, this one', wholeNumber(2000, 2099))
    .action(listHolidays);
}

/** Runs one command line, and returns its exit code. */
export async function runOps(words: string[]): Promise<number> {
  const ops = new Command('npm run ops --').description(
    'The operator’s commands. They need only DATABASE_URL, and first bring its database up to date.',
  );
  for (const declare of [declareImports, declareEdits, declareRights, declareLists]) declare(ops);
  try {
    await ops.parseAsync(words, { from: 'user' });
    return 0;
  } catch (error) {
    console.error(`error: ${describeFailure(error)}`);
    return 1;
  }
}
