import { space } from '@bookbox/design';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useConnection } from '../../api/sync';
import { Inline } from '../../components/Flex';
import { Glyph } from '../../components/Glyph';
import { Panel } from '../../components/Panel';
import { Txt } from '../../components/Txt';

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation('session');
  const { offline, failure } = useConnection();
  if (!offline && !failure) return null;
  return (
    <Panel tone="caution" role="status" aria-live="polite" style={styles.banner}>
      <Inline>
        <Glyph icon={CloudOff} ink="caution" size={16} />
        <Txt type="smallStrong" ink="caution">
          {t(offline ? 'offline' : 'trouble')}
        </Txt>
      </Inline>
    </Panel>
  );
}

const styles = StyleSheet.create({
  banner: {
    marginHorizontal: space.page,
    marginBottom: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
});
