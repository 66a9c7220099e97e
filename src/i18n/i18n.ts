import { createInstance } from 'i18next';
import { account } from './en/account';
import { archive, records } from './en/archive';
import { common, countries, failures, permissions } from './en/common';
import { editor } from './en/editor';
import { explore } from './en/explore';
import { media } from './en/media';
import { modelViewer } from './en/modelViewer';
import { profile } from './en/profile';
import { attention, dossier, notes, research } from './en/research';

const translation = {
  account,
  archive,
  attention,
  common,
  countries,
  dossier,
  editor,
  explore,
  failures,
  media,
  modelViewer,
  notes,
  permissions,
  profile,
  records,
  research,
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
