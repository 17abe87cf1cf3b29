import type { paths } from './api-types';

export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The routes that take this method, as the API writes them: `/calls/{id}`. */
export type Route<M extends Method> = {
  [Path in keyof paths]: M extends keyof paths[Path] ? Path : never;
}[keyof paths];

type At<Whole, Key> = Key extends keyof Whole ? NonNullable<Whole[Key]> : never;
type Operation<M extends Method, R extends Route<M>> = At<At<paths, R>, M>;
type Content<Message> = At<At<Message, 'content'>, 'application/json' | 'text/csv'>;

export type Query<M extends Method, R extends Route<M>> = At<
  At<Operation<M, R>, 'parameters'>,
  'query'
>;
export type Body<M extends Method, R extends Route<M>> = Content<
  At<Operation<M, R>, 'requestBody'>
>;
export type Reply<M extends Method, R extends Route<M>> = Content<
  At<At<Operation<M, R>, 'responses'>, 200 | 201 | 202>
>;

/** The `path`, `query` and `body` that a route takes, each required where the API requires it. */
export type Parts<M extends Method, R extends Route<M>> = At<Operation<M, R>, 'parameters'> &
  ([Body<M, R>] extends [never] ? unknown : { body: Body<M, R> });

/** The routes that can be called with no parts at all. */
export type BareRoute<M extends Method> = {
  [R in Route<M>]: Record<never, never> extends Parts<M, R> ? R : never;
}[Route<M>];

/** TypeScript lets a variable carry fields that nobody asked for, which the API would ignore. */
export type Only<Given, Known> = [Known] extends [never]
  ? never
  : { [Field in keyof Given]: Field extends keyof Known ? unknown : never };
