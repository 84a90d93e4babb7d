import fs from 'node:fs';
import { describeApi, OPENAPI_FILE } from './describeApi.js';

fs.writeFileSync(OPENAPI_FILE, JSON.stringify(await describeApi()));
