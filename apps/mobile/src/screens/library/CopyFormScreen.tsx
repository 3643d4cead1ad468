import { copyFormInput } from '@bookbox/rules';
import { copySchema } from '@bookbox/schemas';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../api/records';
import { GonePage } from '../../components/GonePage';
import { CopyEditor } from '../../features/library/copy/CopyEditor';

/** `id` edits a copy and `editionId` adds a copy of an edition. The rest fill in a new book. */
type Params = Partial<
  Record<
    'id' | 'editionId' | 'isbn' | 'title' | 'author' | 'boxId' | 'boxName' | 'acquiredVia',
    string
  >
>;

export function CopyFormScreen({ route }: StaticScreenProps<Params | undefined>): ReactElement {
  const { t } = useTranslation('library');
  const { id, editionId, acquiredVia, ...given } = route.params ?? {};
  const copy = useRecord('copies', id ?? '');
  const edition = useRecord('editions', copy?.editionId ?? editionId ?? '');
  const series = useRecord('series', edition?.seriesId ?? '');
  if (id && !copy) return <GonePage title={t('copy.edit')} />;

  const start = copy ?? {
    acquiredVia: copySchema.shape.acquiredVia.unwrap().safeParse(acquiredVia).data,
  };
  const input = copyFormInput({ ...given, ...edition }, start, series);
  return (
    <CopyEditor key={JSON.stringify(route.params)} copy={copy} edition={edition} input={input} />
  );
}
