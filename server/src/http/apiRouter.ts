import type { ParsedRouteRequest, Route, RouteResponse } from '@lintel/domain';
import type { IRouter, Request, Response } from 'express';
import type { z } from 'zod';
import { authorizeRequest } from '../access/accessService';
import type { CallerByAccess } from '../access/callers';
import type { Context } from '../core/context';
import { ApiError, createNotFoundError } from '../core/errors';
import { readJsonBody } from './requestBody';

export type ApiRequest<R extends Route> = ParsedRouteRequest<R> & {
  caller: CallerByAccess[R['access']];
  /** Only a route with `binaryBody` reads its body from this. */
  request: Request;
  /** Only a route with `binaryResponse` writes to this. */
  response: Response;
};

export type HandleRoute = <R extends Route>(
  route: R,
  handler: (request: ApiRequest<R>) => Promise<RouteResponse<R>>,
) => void;

function parseInput(schema: z.ZodType, input: unknown): unknown {
  const result = schema.safeParse(input, {
    error: issue =>
      `The value of ${issue.path?.join('.') || 'the JSON body'} is missing or invalid.`,
  });
  const [issue] = result.error?.issues ?? [];
  if (issue) {
    throw new ApiError('validation', issue.message, {
      field: issue.path.join('.') || undefined,
    });
  }
  return result.data;
}

/** `?label=` and `?label` count as omitted. */
function readQuery({ query }: Request): object {
  return Object.fromEntries(
    Object.entries(query).filter(([, value]) => value !== ''),
  );
}

function parsePathParams(schema: z.ZodType, params: unknown): unknown {
  const result = schema.safeParse(params);
  if (!result.success) {
    throw createNotFoundError('item');
  }
  return result.data;
}

/** Returns the function that binds a declared route to its handler, behind authorization and validation. */
export function createRouteBinder(
  context: Context,
  router: IRouter,
): HandleRoute {
  return <R extends Route>(
    route: R,
    handler: (request: ApiRequest<R>) => Promise<unknown>,
  ) => {
    const method = route.method.toLowerCase() as Lowercase<Route['method']>;
    const path = route.path.replace(/\{(\w+)\}/g, ':$1');

    router[method](path, async (request, response) => {
      if (route.body) {
        request.body = await readJsonBody(request);
      }
      const caller = await authorizeRequest(context, route, request);
      const result = await handler({
        caller,
        params: route.params && parsePathParams(route.params, request.params),
        query: route.query && parseInput(route.query, readQuery(request)),
        body: route.body && parseInput(route.body, request.body),
        request,
        response,
      } as ApiRequest<R>);

      if (route.response) {
        response
          .status(route.status ?? 200)
          .set('Cache-Control', 'no-store')
          .json(result);
      } else if (!route.binaryResponse) {
        response.status(route.status ?? 204).end();
      }
    });
  };
}
