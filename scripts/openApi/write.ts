import {writeFile} from 'node:fs/promises';
import {exitOnSetupError} from '../../dev/setupError';
import {describeApi} from './describeApi';

const description = await describeApi().catch(exitOnSetupError);
await writeFile(
  new URL('../../docs/openapi.json', import.meta.url),
  `${JSON.stringify(description, null, 2)}\n`,
);
