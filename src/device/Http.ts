export interface HttpRequest {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Relative to the API's address, such as `/v1/me`. */
  path: string;
  headers: Record<string, string>;
  body?: string;
  signal: AbortSignal;
}

export interface HttpResponse {
  status: number;
  body: string;
}

export interface Http {
  /** Resolves for every status. Rejects when aborted or when no whole answer arrives. */
  send(request: HttpRequest): Promise<HttpResponse>;
}
