import {writeFileSync} from 'node:fs';
import {buildOpenApiDocument} from '../src/http/openApi.js';
import {routes} from '../src/routes/index.js';

writeFileSync(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(buildOpenApiDocument(routes), null, 2)}\n`,
);
