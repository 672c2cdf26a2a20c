import {expect, test} from 'vitest';
import published from '../../../docs/openapi.json';
import {describeApi} from '../../../scripts/openApi/describeApi';

test('docs/openapi.json describes the routes as they are', async () => {
  expect(published, 'Run "npm run openapi"').toEqual(await describeApi());
});
