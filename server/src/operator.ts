import { program } from 'commander';
import { z } from 'zod';
import { parseConfig } from './core/config';
import { openContext } from './core/openContext';
import { createDependencies } from './dependencies';
import type { RunWithContext } from './operations/operatorCommand';
import { addPlanCommands } from './plans/planCommands';
import { addStaffCommands } from './staff/staffCommands';

const runWithContext: RunWithContext = async action => {
  const { context, close } = await openContext(
    createDependencies(parseConfig(process.env)),
  );
  try {
    await action(context);
  } finally {
    await close();
  }
};

program
  .name('npm run operator --')
  .description("Administer a Lintel server. It reads the server's settings.");
addPlanCommands(program, runWithContext);
addStaffCommands(program, runWithContext);

try {
  await program.parseAsync();
} catch (error) {
  program.error(
    error instanceof z.ZodError
      ? z.prettifyError(error)
      : (error as Error).message,
  );
}
