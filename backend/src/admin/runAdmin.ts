import { calendarDateSchema, dateAt, monthAround } from '@hourwell/domain/calendar';
import { Command, InvalidArgumentError, Option } from 'commander';
import { features } from '../features';
import { markBatchPaid } from '../features/payroll/markBatchPaid';
import { listBatches } from '../features/payroll/payrollRepository';
import { resetSignIn } from '../features/sign-in/resetSignIn';
import { openOrganisation } from '../server/openOrganisation';
import { OperatorError } from '../server/OperatorError';
import type { ServerServices } from '../services/ServerServices';
import { exportCommand } from './exportCommand';
import { importCommand } from './importCommand';

const BATCHES_LISTED = 50;

function parsePeriod(text: string) {
  const month = calendarDateSchema.safeParse(`${text}-01`).data;
  const date = month ? monthAround(month).to : calendarDateSchema.safeParse(text).data;
  if (!date) throw new InvalidArgumentError('Give a month such as 2027-03, or a date in the period.');
  return date;
}

function parseBatch(text: string) {
  if (!/^[1-9]\d{0,8}$/.test(text)) throw new InvalidArgumentError('Give the number of a batch.');
  return Number(text);
}

/** Adds the operator's commands to `program` and runs the one that was typed. */
export async function runAdmin(createServices: () => ServerServices, program = new Command()) {
  const server = () => ({ services: createServices(), features });
  const open = ({ company }: { company: string }) => openOrganisation(server(), company);
  const forCompany = (name: string, description: string) =>
    program
      .command(name)
      .description(description)
      .requiredOption('--company <identifier>', 'the organisation');
  const kinds = features.flatMap(({ imports = [] }) => imports.map(({ kind }) => kind));

  program
    .name('admin')
    .command('import')
    .description('load settings and CSV files; nothing is written if any has an error')
    .argument('<paths...>', 'files, or folders of them')
    .option('--company <identifier>', 'the organisation, if its settings file is not among the files')
    .addOption(
      new Option('--kind <kind>', 'what the CSV files hold, if their names do not say').choices(kinds),
    )
    .option('--dry-run', 'check the files and show what would change')
    .action((paths, options) => importCommand(server(), paths, options));

  forCompany('export', 'write what is approved and not yet exported as the next payroll batch')
    .option('--period <month or date>', 'the last period to include', parsePeriod)
    .addOption(
      new Option('--batch <number>', 'write an earlier batch again')
        .argParser(parseBatch)
        .conflicts(['period', 'dryRun']),
    )
    .option('--out <folder>', 'where the batch’s folder goes', 'exports')
    .option('--semicolon', 'use semicolons and decimal commas, as Swedish Excel does')
    .option('--dry-run', 'count the rows and list who has not reported')
    .action(async (options) => exportCommand(await open(options), options));

  forCompany('batches', 'list the latest payroll batches').action(async (options) => {
    const { db, organisation } = await open(options);
    const batches = await listBatches(db, BATCHES_LISTED);
    for (const { number, through, createdAt, complete } of batches)
      console.log(
        `Batch ${number}, through ${through}, ${complete ? 'made' : 'interrupted'} on ${dateAt(createdAt, organisation.zone)}`,
      );
    if (batches.length === 0) console.log('No batch has been made.');
  });

  forCompany('mark-paid', 'show the claims of a batch as paid')
    .requiredOption('--batch <number>', 'the batch', parseBatch)
    .action(async (options) =>
      console.log(`Claims marked paid: ${await markBatchPaid(await open(options), options.batch)}`),
    );

  forCompany('reset-sign-in', 'sign a person out on every phone, and match them anew at the next sign-in')
    .argument('<employee-number>')
    .action(async (employeeNumber, options) => {
      const { name } = await resetSignIn(await open(options), employeeNumber);
      console.log(`${name} is signed out, and is matched anew at the next sign-in.`);
    });

  try {
    await program.parseAsync();
  } catch (error) {
    if (!(error instanceof OperatorError)) throw error;
    console.error(error.message);
    process.exitCode = 1;
  }
}
