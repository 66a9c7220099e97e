import type { Prepare } from './callRoute';
import * as accounts from './requests/accounts';
import * as archive from './requests/archive';
import * as cases from './requests/cases';
import * as imports from './requests/imports';
import * as media from './requests/media';

/** The owner is the researcher who made the case in question. */
type Statuses = [
  guest: number,
  unverifiedUser: number,
  anotherResearcher: number,
  owner: number,
  curator: number,
];

/** A route that guards several things has a row for each, with the thing in brackets. */
type Row = [route: string, statuses: Statuses, validRequest?: Prepare];

const rows: Row[] = [
  ['GET /v1/health', [204, 204, 204, 204, 204]],
  ['GET /v1/openapi.json', [200, 200, 200, 200, 200]],

  ['GET /verify-email', [200, 200, 200, 200, 200], accounts.verifyLink],
  ['POST /verify-email', [200, 200, 200, 200, 200], accounts.verifyLink],
  ['GET /reset-password', [200, 200, 200, 200, 200], accounts.resetLink],
  ['POST /reset-password', [200, 200, 200, 200, 200], accounts.resetForm],

  ['POST /v1/auth/sign-up', [201, 201, 201, 201, 201], accounts.signUp],
  ['POST /v1/auth/sign-in', [200, 200, 200, 200, 200], accounts.signIn],
  ['POST /v1/auth/sign-out', [401, 204, 204, 204, 204]],
  ['POST /v1/auth/verify', [204, 204, 204, 204, 204], accounts.verification],
  ['POST /v1/auth/resend-verification', [401, 204, 409, 409, 409]],
  ['POST /v1/auth/forgot-password', [204, 204, 204, 204, 204], accounts.email],
  ['POST /v1/auth/reset-password', [204, 204, 204, 204, 204], accounts.reset],

  ['GET /v1/me', [401, 200, 200, 200, 200]],
  ['PATCH /v1/me', [401, 200, 200, 200, 200], accounts.newName],
  ['POST /v1/me/password', [401, 204, 204, 204, 204], accounts.passwordChange],
  ['DELETE /v1/me', [401, 204, 204, 204, 204], accounts.password],

  ['GET /v1/records (published)', [401, 200, 200, 200, 200]],
  ['GET /v1/records (drafts)', [401, 403, 403, 403, 200], archive.draftListing],
  ['GET /v1/records (search with drafts)', [401, 403, 403, 403, 200], archive.draftSearch],
  ['GET /v1/records/available', [401, 200, 200, 200, 200], archive.draftCheck],
  ['GET /v1/records/:id (published)', [401, 200, 200, 200, 200], archive.published],
  ['GET /v1/records/:id (draft)', [401, 404, 404, 404, 200], archive.draft],
  ['POST /v1/records', [401, 403, 403, 403, 201], archive.newRecord],
  ['PUT /v1/records/:id', [401, 403, 403, 403, 200], archive.recordEdit],
  ['GET /v1/countries', [401, 200, 200, 200, 200]],
  ['GET /v1/map/features', [401, 200, 200, 200, 200]],
  ['GET /v1/map/pages', [401, 200, 200, 200, 200]],
  ['GET /v1/map/pages/:page', [401, 200, 200, 200, 200], archive.firstPinPage],

  ['POST /v1/cases/edits', [401, 403, 200, 200, 200], cases.renaming],
  ['GET /v1/cases/changes', [401, 200, 200, 200, 200], cases.ownersCase],
  ['GET /v1/cases/:id/export', [401, 404, 404, 200, 404], cases.ownersCase],

  ['POST /v1/media (for a record)', [401, 403, 403, 403, 201], media.recordUpload],
  ['POST /v1/media (evidence)', [401, 403, 404, 201, 404], media.evidenceUpload],
  ['GET /v1/media/:id (of a published record)', [401, 200, 200, 200, 200], media.publishedFile],
  ['GET /v1/media/:id (of a draft)', [401, 404, 404, 404, 200], media.draftFile],
  ['GET /v1/media/:id (evidence)', [401, 404, 404, 200, 404], media.evidenceFile],

  ['POST /v1/imports', [401, 403, 403, 403, 201], imports.upload],
  ['GET /v1/imports', [401, 403, 403, 403, 200]],
  ['GET /v1/imports/:id', [401, 403, 403, 403, 200], imports.previewed],
  ['PUT /v1/imports/:id', [401, 403, 403, 403, 200], imports.options],
  ['GET /v1/imports/:id/problems', [401, 403, 403, 403, 200], imports.previewed],
  ['POST /v1/imports/:id/run', [401, 403, 403, 403, 200], imports.previewed],
  ['POST /v1/imports/:id/publish', [401, 403, 403, 403, 200], imports.stored],
  ['POST /v1/imports/:id/unpublish', [401, 403, 403, 403, 200], imports.published],
  ['DELETE /v1/imports/:id', [401, 403, 403, 403, 204], imports.previewed],
];

export const accessTable = rows.map(([route, statuses, prepare]) => ({ route, statuses, prepare }));

export const routesInTable = [...new Set(rows.map(([route]) => route.split(' (')[0]))];
