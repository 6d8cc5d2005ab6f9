import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

export default async function build() {
  await promisify(execFile)('npm', ['run', 'build']);
}
