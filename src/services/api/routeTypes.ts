import type { paths } from './schema.generated';

export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The routes of the OpenAPI file that accept the method `M`. */
export type Route<M extends Method> = {
  [Path in keyof paths]: paths[Path][M] extends undefined ? never : Path;
}[keyof paths];

type Operation<M extends Method, R extends Route<M>> = NonNullable<paths[R][M]>;

type JsonContent<Message> = Message extends { content: { 'application/json': infer Body } }
  ? Body
  : undefined;

export type RequestOptions<M extends Method, R extends Route<M>> =
  Operation<M, R> extends { parameters: infer Parameters; requestBody?: infer RequestBody }
    ? Omit<Parameters, 'header' | 'cookie'> & { body?: JsonContent<RequestBody> }
    : never;

export type ResponseBody<M extends Method, R extends Route<M>> =
  Operation<M, R> extends { responses: infer Responses }
    ? JsonContent<Responses[keyof Responses & (200 | 201 | 204)]>
    : never;
