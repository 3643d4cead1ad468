import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../components/Flex';
import { Txt } from '../../components/Txt';

export function BeforeAfter({
  before,
  after,
}: {
  before?: string | null;
  after?: string | null;
}): ReactElement | null {
  const { t } = useTranslation('policy');
  if (before === after) return null;
  return (
    <Column gap="none">
      {before && after ? (
        <Txt type="small" ink="faint">
          {t('before', { text: before })}
        </Txt>
      ) : null}
      <Txt selectable>
        {after ? t('after', { text: after }) : t('removed', { text: before ?? '' })}
      </Txt>
    </Column>
  );
}
