import { Command } from 'commander';
import { addPlanCommands } from '../plans/planCommands';
import { addStaffCommands } from '../staff/staffCommands';
import type { RunOperatorAction } from './operatorCommand';

export function createOperatorProgram(runAction: RunOperatorAction): Command {
  const program = new Command('npm run operator --').description(
    "Administer a Lintel server. It reads the server's settings.",
  );
  addPlanCommands(program, runAction);
  addStaffCommands(program, runAction);
  return program;
}
