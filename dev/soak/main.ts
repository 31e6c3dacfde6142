import { parseArgs } from 'node:util';
import { z } from 'zod';
import { listViolations, runSoak } from './runSoak';

const optionsSchema = z.object({
  seed: z.coerce.number().int().default(1),
  days: z.coerce.number().int().positive().default(30),
});

async function runCommand(): Promise<void> {
  const { values } = parseArgs({ options: { seed: { type: 'string' }, days: { type: 'string' } } });
  const options = optionsSchema.safeParse(values);
  if (!options.success) throw new Error(z.prettifyError(options.error));
  const report = await runSoak(options.data.seed, options.data.days);
  console.log(JSON.stringify({ ...options.data, ...report }));
  const violations = listViolations(report);
  if (violations.length > 0) throw new Error(violations.join('\n'));
}

runCommand().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
