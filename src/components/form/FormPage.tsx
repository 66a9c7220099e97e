import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import type { Action } from '../../hooks/useAction';
import { HeaderBand } from '../HeaderBand';
import { Page, PageBody, PageFooter } from '../Page';
import { SubmitButton } from './SubmitButton';

interface Props extends ComponentProps<typeof HeaderBand> {
  saving: Action;
}

/** A form that fills the screen, with Save always in view. */
export function FormPage({ saving, children, ...header }: Props) {
  const { t } = useTranslation();
  return (
    <Page>
      <HeaderBand {...header} />
      <PageBody>{children}</PageBody>
      <PageFooter>
        <SubmitButton label={t('common.save')} action={saving} />
      </PageFooter>
    </Page>
  );
}
