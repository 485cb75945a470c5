/** A server answered a `GET`, with an unexpected `status`. */
export class ResponseError extends Error {
  constructor(
    path: string,
    readonly status: number,
  ) {
    super(`GET ${path} returned status ${status}`);
  }
}
