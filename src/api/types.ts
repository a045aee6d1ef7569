import type { components, paths } from './schema';

export type Schemas = components['schemas'];

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The OpenAPI path templates that have an operation for `Method`. */
export type ApiPath<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path][Method] extends object ? Path : never;
}[keyof paths];

type Operation<
  Method extends HttpMethod,
  Path extends ApiPath<Method>,
> = NonNullable<paths[Path][Method]>;

type OperationParameters<
  Method extends HttpMethod,
  Path extends ApiPath<Method>,
> = Operation<Method, Path>['parameters'];

type Content<Message> = Message extends {
  content: { 'application/json': infer Json };
}
  ? Json
  : Message extends { content: { 'multipart/form-data': unknown } }
    ? FormData
    : undefined;

type SuccessResponse<Responses> = Responses[keyof Responses &
  (200 | 201 | 202 | 204)];

export type ResponseBody<
  Method extends HttpMethod,
  Path extends ApiPath<Method>,
> = Content<SuccessResponse<Operation<Method, Path>['responses']>>;

export type RequestBody<
  Method extends HttpMethod,
  Path extends ApiPath<Method>,
> = Content<Operation<Method, Path>['requestBody']>;

type BodyInput<Body> = undefined extends Body
  ? { body?: Body }
  : { body: Body };

type AccountInput<Headers> = Headers extends { 'X-Account-Id': string }
  ? { accountId: string }
  : { accountId?: string };

/** The path parameters, query parameters, body and account that an operation takes. */
export type OperationInput<
  Method extends HttpMethod,
  Path extends ApiPath<Method>,
> = Pick<OperationParameters<Method, Path>, 'path' | 'query'> &
  BodyInput<RequestBody<Method, Path>> &
  AccountInput<OperationParameters<Method, Path>['header']>;
