import { space, TOUCH_TARGET, typeScale } from '@bookbox/design';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, StyleSheet, Text, View } from 'react-native';
import { WebView } from 'react-native-webview';
import { themed, usePalette } from '../theme/palette';
import { isMailLink, isSecureLink } from './linkSchemes';
import { openOutside } from './outside';

export const hasPortalView: boolean = true;

// The web view hands every link that is off its list to other apps, so `mayLoad` decides instead.
const EVERY_ORIGIN = ['*'];

function mayLoad({ url, isTopFrame }: { url: string; isTopFrame?: boolean }): boolean {
  if (isMailLink(url) && isTopFrame !== false) void openOutside(url);
  // Sign-in and payment widgets start their frames as about:blank or about:srcdoc.
  return isSecureLink(url) || url.startsWith('about:');
}

function Loading(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={useStyles().cover}>
      <ActivityIndicator size="large" color={usePalette().accent.ink} aria-label={t('loading')} />
    </View>
  );
}

function Failure({ onRetry }: { onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.cover}>
      <Text role="alert" style={styles.reason}>
        {t('pageFailed')}
      </Text>
      <Pressable
        role="button"
        onPress={onRetry}
        style={({ pressed }) => [styles.retry, pressed && styles.pressed]}
      >
        <Text style={styles.retryLabel}>{t('retry')}</Text>
      </Pressable>
    </View>
  );
}

/** A box's own https page, filling its parent. The web view keeps the box's sign-in cookies. */
export function PortalView({ url }: { url: string }): ReactElement {
  const styles = useStyles();
  // A web view whose process has died cannot reload, so each attempt is a new one.
  const [attempt, setAttempt] = useState(0);
  const retry = (): void => setAttempt(attempt + 1);
  const [died, setDied] = useState<number>();
  const failure = <Failure onRetry={retry} />;
  return (
    <View style={styles.fill}>
      {died === attempt || !isSecureLink(url) ? (
        failure
      ) : (
        <WebView
          key={attempt}
          testID="portal"
          source={{ uri: url }}
          originWhitelist={EVERY_ORIGIN}
          onShouldStartLoadWithRequest={mayLoad}
          // Left to itself, Android loads a new window out of sight.
          onOpenWindow={({ nativeEvent }) => void openOutside(nativeEvent.targetUrl)}
          allowsBackForwardNavigationGestures
          startInLoadingState
          renderLoading={() => <Loading />}
          renderError={() => failure}
          onRenderProcessGone={() => setDied(attempt)}
          onContentProcessDidTerminate={() => setDied(attempt)}
        />
      )}
    </View>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    fill: { flex: 1 },
    cover: {
      position: 'absolute',
      inset: 0,
      alignItems: 'center',
      justifyContent: 'center',
      gap: space.sm,
      padding: space.page,
      backgroundColor: palette.ground,
    },
    reason: { ...typeScale.body, color: palette.ink, textAlign: 'center' },
    retry: { minHeight: TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: space.lg },
    pressed: { opacity: 0.6 },
    retryLabel: { ...typeScale.strong, color: palette.accent.ink },
  }),
);
