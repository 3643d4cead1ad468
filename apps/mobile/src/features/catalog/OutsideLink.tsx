import { hostOf } from '@bookbox/rules';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Inline } from '../../components/Flex';
import { Glyph } from '../../components/Glyph';
import { Touch } from '../../components/Touch';
import { Txt } from '../../components/Txt';
import { openOutside } from '../../platform/outside';
import { showToast } from '../../state/toasts';

/** Names the site it leads to, since other collectors wrote it. */
export function OutsideLink({ url }: { url: string }): ReactElement {
  const { t } = useTranslation('catalog');
  async function open(): Promise<void> {
    if (!(await openOutside(url))) showToast({ tone: 'error', text: t('notOpened') });
  }
  return (
    <Touch role="link" onPress={() => void open()} style={styles.link}>
      <Inline>
        <Glyph icon={ExternalLink} ink="accent" size={16} />
        <Txt type="small" ink="accent">
          {hostOf(url)}
        </Txt>
      </Inline>
    </Touch>
  );
}

const styles = StyleSheet.create({ link: { justifyContent: 'center', flexShrink: 1 } });
