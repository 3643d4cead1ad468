import type { CopyFormInput } from '@bookbox/rules';
import { type Badges, copySchema } from '@bookbox/schemas';
import { memo, type ReactElement, type ReactNode } from 'react';
import { Controller, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormChoice, FormText, FormTick } from '../../../components/fields/formFields';
import { Part } from '../../../components/Part';
import { BadgeEditor } from '../badges/BadgeEditor';
import { BoxPicker } from '../BoxPicker';
import { ShelfPicker } from '../ShelfPicker';
import { SeriesFields } from './SeriesFields';

const WAYS = copySchema.shape.acquiredVia.unwrap().options;

const WhichBook = memo(function WhichBook(): ReactElement {
  const { t } = useTranslation('library');
  const { control, getValues, setValue } = useFormContext<CopyFormInput>();
  return (
    <>
      <FormText name="title" label={t('form.title')} autoCapitalize="words" />
      <FormText name="author" label={t('form.author')} autoCapitalize="words" autoCorrect={false} />
      <FormText
        name="isbn"
        label={t('copy.isbn')}
        hint={t('form.isbnHint')}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
      />
      <Controller
        control={control}
        name="box"
        render={({ field, formState }) => (
          <BoxPicker
            value={{ boxId: field.value.boxId ?? null, boxName: field.value.boxName ?? '' }}
            error={formState.errors.box?.boxName?.message}
            onChange={(box) => {
              field.onChange(box);
              if (getValues('acquiredVia') !== 'preorder')
                setValue('acquiredVia', box.boxName ? 'box' : 'other');
            }}
          />
        )}
      />
    </>
  );
});

const AboutTheCopy = memo(function AboutTheCopy(): ReactElement {
  const { t } = useTranslation('library');
  const { control } = useFormContext<CopyFormInput>();
  return (
    <>
      <Part title={t('badges.title')}>
        <Controller
          control={control}
          name="badges"
          render={({ field, formState }) => (
            <BadgeEditor
              value={field.value as Badges}
              error={formState.errors.badges?.numbered?.message}
              onChange={field.onChange}
            />
          )}
        />
      </Part>
      <SeriesFields />
      <Part title={t('shelves.title')}>
        <Controller
          control={control}
          name="shelfIds"
          render={({ field }) => (
            <ShelfPicker value={field.value ?? []} onChange={field.onChange} />
          )}
        />
      </Part>
      <FormChoice
        name="acquiredVia"
        label={t('form.acquiredVia')}
        choices={WAYS.map((value) => ({ value, label: t(`form.via.${value}`) }))}
      />
      <FormTick name="read" label={t('read')} />
    </>
  );
});

/** The warning goes under the fields that raise it, so that it never moves the one being typed in. */
export function CopyFields({ warning }: { warning: ReactNode }): ReactElement {
  return (
    <>
      <WhichBook />
      {warning}
      <AboutTheCopy />
    </>
  );
}
