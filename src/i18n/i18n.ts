import { createInstance } from 'i18next';
import { account } from './en/account';
import { archive, records } from './en/archive';
import { board } from './en/board';
import { caseToGo } from './en/caseToGo';
import { common, countries, failures, permissions } from './en/common';
import { editor } from './en/editor';
import { evidence } from './en/evidence';
import { explore } from './en/explore';
import { guide } from './en/guide';
import { help } from './en/help';
import { imports } from './en/imports';
import { media } from './en/media';
import { modelViewer } from './en/modelViewer';
import { profile } from './en/profile';
import { attention, dossier, notes, research } from './en/research';
import { zones } from './en/zones';

const translation = {
  account,
  archive,
  attention,
  board,
  caseToGo,
  common,
  countries,
  dossier,
  editor,
  evidence,
  explore,
  failures,
  guide,
  help,
  imports,
  media,
  modelViewer,
  notes,
  permissions,
  profile,
  records,
  research,
  zones,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

export const i18n = createInstance();

i18n.init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  nsSeparator: false,
  // Text components draw text, never markup, so there is nothing to escape.
  interpolation: { escapeValue: false },
});
