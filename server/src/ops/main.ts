import { runOps } from './commands';

process.exitCode = await runOps(process.argv.slice(2));
