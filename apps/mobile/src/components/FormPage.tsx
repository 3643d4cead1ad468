import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type PropsWithChildren, type ReactElement } from 'react';
import { FormProvider, useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Action } from './Action';
import { AskSheet } from './AskSheet';
import { ScreenPage } from './ScreenPage';
import type { TitleBarProps } from './TitleBar';
import { Txt } from './Txt';

interface SaveProps<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  saveLabel?: string;
  /** Resolves false when nothing was saved, which keeps the form open. */
  onSave(values: Output): Promise<boolean>;
  /** Where to go once saved; back, unless told. */
  onSaved?(): void;
}

function SaveBar<Input extends FieldValues, Output>(props: SaveProps<Input, Output>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDirty, isSubmitting, errors } = useFormState({ control: props.form.control });
  const saved = useRef(false);
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(isDirty, ({ data }) =>
    saved.current ? navigation.dispatch(data.action) : setLeaving(data.action),
  );
  const submit = props.form.handleSubmit(async (values) => {
    if (saved.current || !(await props.onSave(values))) return;
    saved.current = true;
    if (props.onSaved) props.onSaved();
    else navigation.goBack();
  });
  return (
    <>
      {Object.keys(errors).length > 0 && (
        <Txt type="small" ink="danger" centred>
          {t('fixErrors')}
        </Txt>
      )}
      <Action
        kind="main"
        label={props.saveLabel ?? t('save')}
        busy={isSubmitting}
        onPress={() => void submit()}
      />
      {leaving && (
        <AskSheet
          destructive
          title={t('leave.title')}
          body={t('leave.body')}
          confirmLabel={t('leave.discard')}
          cancelLabel={t('leave.stay')}
          onConfirm={() => navigation.dispatch(leaving)}
          onClose={() => setLeaving(undefined)}
        />
      )}
    </>
  );
}

/** A page of `Form…` fields with Save in view, which asks before typed text is left behind. */
export function FormPage<Input extends FieldValues, Output>({
  title,
  caption,
  actions,
  children,
  ...save
}: SaveProps<Input, Output> & TitleBarProps & PropsWithChildren): ReactElement {
  return (
    <FormProvider {...save.form}>
      <ScreenPage title={title} caption={caption} actions={actions} footer={<SaveBar {...save} />}>
        {children}
      </ScreenPage>
    </FormProvider>
  );
}
