import { parseArgs } from 'node:util';
import { runExpoCli } from './browser/expoCli';

const { port } = parseArgs({ options: { port: { type: 'string', default: '8081' } } }).values;

console.log(`Beckon's preview: http://localhost:${port}`);
console.log('The first page load builds the app, which takes about a minute.\n');

void runExpoCli(['start', 'dev', '--localhost', '--port', port]).then((exitCode) => {
  process.exitCode = exitCode;
});
