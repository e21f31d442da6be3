/** `code` is stable and front ends map it to text. `message` is for developers and is never logged. */
export class HttpError extends Error {
  readonly status: number;
  readonly code: string;

  constructor(status: number, code: string, message: string, options?: ErrorOptions) {
    super(message, options);
    this.status = status;
    this.code = code;
  }
}

export class BadRequestError extends HttpError {
  constructor(code: string, message: string) {
    super(400, code, message);
  }
}

/** Also the answer for another user's resource, so that its existence is not revealed. */
export class NotFoundError extends HttpError {
  constructor(resourceName: string, id: string) {
    super(404, 'not_found', `${resourceName} ${JSON.stringify(id)} does not exist`);
  }
}

export class ConflictError extends HttpError {
  constructor(code: string, message: string) {
    super(409, code, message);
  }
}

export class ServiceUnavailableError extends HttpError {
  constructor(code: string, message: string, cause: unknown) {
    super(503, code, message, { cause });
  }
}
