import { NO_SCAN_DETAILS } from '@bookbox/rules';
import Layers from 'lucide-react-native/icons/layers';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '@bookbox/design';
import { EntryRow } from '../../components/EntryRow';
import { Panel } from '../../components/Panel';
import { Txt } from '../../components/Txt';
import { editBatch, useScanBatch } from './batchStore';
import { DetailsSheet } from './DetailsSheet';

/** Sets the shelf, box and badges of the whole batch, books scanned later included. */
export function ForAllRow(): ReactElement {
  const { t } = useTranslation('scan');
  const all = useScanBatch((batch) => batch.all);
  const [isOpen, setOpen] = useState(false);
  return (
    <Panel flush style={styles.row}>
      <EntryRow
        icon={Layers}
        title={t('batch.forAll')}
        detail={t('batch.forAllHint')}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <DetailsSheet
          title={t('batch.forAll')}
          details={{ ...NO_SCAN_DETAILS, ...all }}
          onApply={(changed) => editBatch((batch) => ({ all: { ...batch.all, ...changed } }))}
          onClose={() => setOpen(false)}
        >
          <Txt type="small" ink="faint">
            {t('batch.forAllNote')}
          </Txt>
        </DetailsSheet>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({ row: { marginBottom: space.md } });
