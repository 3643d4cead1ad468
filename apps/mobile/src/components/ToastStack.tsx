import { space } from '@bookbox/design';
import X from 'lucide-react-native/icons/x';
import { memo, useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useAfterPaint } from '../state/afterPaint';
import { removeToast, useToastMessages, type ToastMessage } from '../state/toasts';
import { Action, IconAction } from './Action';
import { Column } from './Flex';
import { Panel } from './Panel';
import { Txt } from './Txt';
import { WhileFocused } from './WhileFocused';

const ToastCard = memo(function ToastCard({ message }: { message: ToastMessage }): ReactElement {
  const { t } = useTranslation();
  const { text, tone, undo } = message;
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);
  const undoOnce = (): void => {
    removeToast(message);
    undo?.();
  };
  return (
    <Panel tone={tone ? 'danger' : 'neutral'} role={tone ? 'alert' : 'status'} style={styles.toast}>
      <Txt type="small" style={styles.text}>
        {text}
      </Txt>
      {undo && <Action kind="quiet" label={t('undo')} onPress={undoOnce} />}
      <IconAction kind="quiet" icon={X} label={t('close')} onPress={() => removeToast(message)} />
    </Panel>
  );
});

function Messages(): ReactElement | null {
  // The change that a toast reports is painted first.
  const messages = useAfterPaint(useToastMessages().messages);
  if (messages.length === 0) return null;
  return (
    <Column gap="sm" style={styles.stack}>
      {messages.map((message) => (
        <ToastCard key={message.text} message={message} />
      ))}
    </Column>
  );
}

/** Part of each page, so that toasts clear its footer, the tab bar and the keyboard. */
export const ToastStack = memo(function ToastStack(): ReactElement {
  return (
    <WhileFocused>
      <Messages />
    </WhileFocused>
  );
});

const styles = StyleSheet.create({
  stack: { position: 'absolute', left: space.md, right: space.md, bottom: space.md },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    padding: space.xs,
    paddingLeft: space.lg,
  },
  text: { flex: 1, paddingVertical: space.sm },
});
