import type { paths } from './schema';

// Types that read a route's parameters, body and response from the generated schema.

export type Method = 'get' | 'post' | 'put' | 'delete';

export type PathOf<M extends Method> = {
  [P in keyof paths]: paths[P][M] extends { responses: unknown } ? P : never;
}[keyof paths];

type JsonOf<Message> = Message extends { content: { 'application/json': infer Body } }
  ? Body
  : undefined;

export type ResponseOf<M extends Method, P extends PathOf<M>> = paths[P][M] extends {
  responses: infer Responses;
}
  ? JsonOf<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
  : never;

export type BodyOf<M extends Method, P extends PathOf<M>> = paths[P][M] extends {
  requestBody: infer Body;
}
  ? JsonOf<Body>
  : undefined;

export type ParametersOf<M extends Method, P extends PathOf<M>> = (paths[P][M] extends {
  parameters: infer Parameters;
}
  ? Omit<Parameters, 'header' | 'cookie'>
  : never) &
  (BodyOf<M, P> extends undefined ? { body?: never } : { body: BodyOf<M, P> });
