import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
  type ZodContentObject,
} from '@asteasolutions/zod-to-openapi';
import {
  type AccessLevel,
  cameraEventSchema,
  deviceSchema,
  emergencyCaseSchema,
  errorResponseSchema,
  locationSchema,
  membershipSchema,
  modeSchema,
  type Route,
  routes,
  subscriptionSchema,
  userSchema,
} from '@lintel/domain';
import { z } from 'zod';
import packageJson from '../../package.json';

const NAMED_SCHEMAS = {
  Device: deviceSchema,
  EmergencyCase: emergencyCaseSchema,
  Error: errorResponseSchema,
  Event: cameraEventSchema,
  Location: locationSchema,
  Membership: membershipSchema,
  Mode: modeSchema,
  Subscription: subscriptionSchema,
  User: userSchema,
};

const SECURITY_SCHEMES: Partial<Record<AccessLevel, string>> = {
  user: 'userToken',
  member: 'userToken',
  owner: 'userToken',
  hub: 'hubToken',
  agent: 'staffToken',
  operator: 'staffToken',
};

function describeContent(
  schema?: z.ZodType,
  binaryType?: string,
): ZodContentObject | undefined {
  if (binaryType) {
    return { [binaryType]: { schema: { type: 'string', format: 'binary' } } };
  }
  return schema && { 'application/json': { schema } };
}

function describeRoute(operationId: string, route: Route): RouteConfig {
  const scheme = SECURITY_SCHEMES[route.access];
  const content = describeContent(route.body, route.binaryBody);
  const defaultStatus = route.response || route.binaryResponse ? 200 : 204;
  return {
    operationId,
    method: route.method.toLowerCase() as Lowercase<Route['method']>,
    path: route.path,
    summary: route.summary,
    description: `Access: ${route.access}${route.requiresPlan ? ', with a plan' : ''}.`,
    security: scheme ? [{ [scheme]: [] }] : [],
    request: {
      params: route.params,
      query: route.query,
      body: content && { required: true, content },
    },
    responses: {
      [route.status ?? defaultStatus]: {
        description: 'Success',
        content: describeContent(route.response, route.binaryResponse),
      },
      default: {
        description: 'Failure',
        content: describeContent(errorResponseSchema),
      },
    },
  };
}

export function buildOpenApiDocument() {
  for (const [id, schema] of Object.entries(NAMED_SCHEMAS)) {
    z.globalRegistry.add(schema, { id });
  }
  const registry = new OpenAPIRegistry();
  for (const scheme of new Set(Object.values(SECURITY_SCHEMES))) {
    registry.registerComponent('securitySchemes', scheme, {
      type: 'http',
      scheme: 'bearer',
    });
  }
  for (const [name, route] of Object.entries(routes)) {
    registry.registerPath(describeRoute(name, route));
  }
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Lintel', version: packageJson.version },
  });
}
