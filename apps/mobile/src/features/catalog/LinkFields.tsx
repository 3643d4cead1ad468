import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormText } from '../../components/fields/formFields';

export function FormLink(props: ComponentProps<typeof FormText>): ReactElement {
  return (
    <FormText
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      placeholder="https://"
      {...props}
    />
  );
}

export function SourceField(): ReactElement {
  const { t } = useTranslation('catalog');
  return <FormLink name="source" label={t('fields.source')} hint={t('fields.sourceHint')} />;
}
