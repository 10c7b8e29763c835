import { z } from 'zod';
import { parseConfig } from './core/config';
import { openContext } from './core/openContext';
import { createDependencies } from './dependencies';
import { createOperatorProgram } from './operations/operatorProgram';

const program = createOperatorProgram(async action => {
  const { context, close } = await openContext(
    createDependencies(parseConfig(process.env)),
  );
  try {
    console.log(await action(context));
  } finally {
    await close();
  }
});

try {
  await program.parseAsync();
} catch (error) {
  program.error(
    error instanceof z.ZodError
      ? error.issues.map(issue => issue.message).join('\n')
      : (error as Error).message,
  );
}
