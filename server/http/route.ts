import type { Request, Response } from 'express';
import type { z } from 'zod';
import type { Actor, Role } from '@jobwren/domain/access/roles';

interface Call<Input> {
  /** The query or the body, joined with the path's parameters and checked against the schema. */
  input: Input;
  request: Request;
  response: Response;
}

interface Described<Input> {
  route: `${'GET' | 'POST' | 'PATCH' | 'DELETE'} ${string}`;
  title: string;
  input?: z.ZodType<Input>;
  output?: z.ZodType;
  /** The status of a success, where it is not 200. */
  status?: number;
}

// A handler returns the JSON to answer with, or writes the response itself and returns nothing.

export interface PrivateRoute<Input = unknown> extends Described<Input> {
  roles: readonly Role[];
  handle(call: Call<Input> & { actor: Actor }): Promise<unknown>;
}

export interface PublicRoute<Input = unknown> extends Described<Input> {
  roles?: undefined;
  handle(call: Call<Input>): Promise<unknown>;
}

export type Route = PrivateRoute | PublicRoute;

export const route = <Input>(definition: PrivateRoute<Input>): Route => definition;
export const publicRoute = <Input>(definition: PublicRoute<Input>): Route => definition;

export function methodAndPath(entry: Route) {
  const [method = '', path = ''] = entry.route.split(' ');
  return { method: method.toLowerCase() as 'get' | 'post' | 'patch' | 'delete', path };
}
