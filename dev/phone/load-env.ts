import { existsSync } from 'node:fs';
import path from 'node:path';

// Expo loads .env only from this project root, and the Google Maps keys are in the repository's.
const ENV_PATH = path.join(__dirname, '../../.env');

if (existsSync(ENV_PATH)) process.loadEnvFile(ENV_PATH);
