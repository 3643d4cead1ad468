import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Action } from './Action';
import { Sheet } from './Sheet';
import { Txt } from './Txt';

interface Props {
  title: string;
  body: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  onConfirm(): void;
  onClose(): void;
}

/** Asks before something that cannot be undone. */
export function AskSheet(props: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={props.title} onClose={props.onClose}>
      <Txt ink="faint">{props.body}</Txt>
      <Action
        kind={props.destructive ? 'danger' : 'main'}
        label={props.confirmLabel}
        onPress={props.onConfirm}
      />
      <Action label={props.cancelLabel ?? t('cancel')} onPress={props.onClose} />
    </Sheet>
  );
}
