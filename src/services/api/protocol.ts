import { errorBodySchema } from '@lagan/domain/errors';
import type { HttpRequest } from '../../device/Http';
import { parseJson } from '../json';
import { ApiError } from './ApiError';

export interface Bearer {
  token: string;
  onExpired: () => void;
}

export function addressTo(path: string, bearer?: Bearer): Pick<HttpRequest, 'path' | 'headers'> {
  return {
    path: `/v1/${path}`,
    headers: bearer ? { Authorization: `Bearer ${bearer.token}` } : {},
  };
}

export function requireSuccess(
  { status, body }: { status: number; body?: string },
  bearer?: Bearer,
) {
  if (status === 401) {
    bearer?.onExpired();
  }
  if (status >= 300) {
    const refusal = body && status < 500 ? parseJson(errorBodySchema, body) : null;
    throw refusal ? new ApiError('refused', refusal) : new ApiError('failed');
  }
}
