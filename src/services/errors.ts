/** The server responded with an error status. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    /** The server's explanation for the user, when the body has one. */
    readonly userMessage: string | null = null,
  ) {
    super(`Request failed with HTTP status ${status}`);
    this.name = 'HttpError';
  }
}

/** The request timed out or the server was unreachable. */
export class NetworkError extends Error {
  override name = 'NetworkError';
}

/** The response had a success status and a truncated or invalid body. */
export class InvalidResponseError extends Error {
  override name = 'InvalidResponseError';
}
