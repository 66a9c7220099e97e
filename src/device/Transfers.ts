import type { HttpRequest, HttpResponse } from './Http';

export interface TransferRequest extends Pick<HttpRequest, 'path' | 'headers' | 'signal'> {
  /** The file to send or to write, as `Files` names it. */
  filePath: string;
  onProgress: (fraction: number) => void;
}

export interface UploadRequest extends TransferRequest {
  mime: string;
  fields: Record<string, string>;
}

/** A download rejects with this when there is no room for its file. */
export class PhoneFullError extends Error {}

/** Both resolve for every status, and reject when aborted or cut off. Neither notices a stall. */
export interface Transfers {
  /** Posts a multipart form: the fields, and then the part `file`. */
  upload(request: UploadRequest): Promise<HttpResponse>;
  /** Gives no refusal's body, and a failure may leave part of the file behind. */
  download(request: TransferRequest): Promise<{ status: number }>;
}
