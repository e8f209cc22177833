// Usage: npm run openapi [-- --check]
// Writes docs/openapi.json from the schemas that the routes enforce, or checks that it is up to date.
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import swagger from '@fastify/swagger';
import { APP_NAME } from '@hereabouts/core/product';
import Fastify from 'fastify';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';
import { startTestServer } from '../server/testing/server.js';
import { ROOT, readJson, stop } from './run.js';

const FILE = path.join(ROOT, 'docs/openapi.json');
const bearer = (description) => ({ type: 'http', scheme: 'bearer', description });

const server = await startTestServer();
const routes = server.app.routeTable.filter(({ method, schema }) => method !== 'HEAD' && schema?.summary);
await server.close();

const describer = Fastify({ exposeHeadRoutes: false });
describer.setValidatorCompiler(() => () => true).setSerializerCompiler(() => JSON.stringify);
await describer.register(swagger, {
  openapi: {
    openapi: '3.1.0',
    info: { title: `${APP_NAME} API`, version: readJson('server/package.json').version },
    components: { securitySchemes: { user: bearer('An access token'), staff: bearer('STAFF_SECRET') } },
  },
  transform: jsonSchemaTransform,
  transformObject: jsonSchemaTransformObject,
});
for (const { method, url, access, schema } of routes) {
  const security = access === 'public' ? [] : [{ [access === 'staff' ? 'staff' : 'user']: [] }];
  describer.route({ method, url, schema: { ...schema, security }, handler() {} });
}
await describer.ready();

const text = `${JSON.stringify(describer.swagger(), null, 2)}\n`;
if (!process.argv.includes('--check')) writeFileSync(FILE, text);
else if (readFileSync(FILE, 'utf8') !== text) stop('docs/openapi.json is out of date. Run `npm run openapi`.');
