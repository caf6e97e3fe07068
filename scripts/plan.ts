import { runPlanCommand } from './planCommand/runPlanCommand';

// npm runs a script in the project's directory; file arguments are relative to the caller's.
process.chdir(process.env.INIT_CWD ?? '.');

try {
  for (const line of runPlanCommand(process.argv.slice(2))) console.log(line);
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
