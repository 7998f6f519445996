import { parseArgs } from 'node:util';

import { z } from 'zod';

import { seedDatabase } from '@/dev/seed/seed-database';

const { values } = parseArgs({ options: { scale: { type: 'string', default: '1' } } });
const scale = z.coerce.number().int().positive().parse(values.scale);

void seedDatabase({ scale }).then(() => console.log(`Seeded the emulators at scale ${scale}.`));
