import { space } from '@bookbox/design';
import Pencil from 'lucide-react-native/icons/pencil';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconAction } from '../../components/Action';
import { Panel } from '../../components/Panel';
import { Touch } from '../../components/Touch';
import { Txt } from '../../components/Txt';

interface Props extends PropsWithChildren {
  name: string;
  onOpen(): void;
  onEdit(): void;
}

/** A shelf or a series in its list, with its figures as children. */
export function NamedCard({ name, onOpen, onEdit, children }: Props): ReactElement {
  const { t } = useTranslation('library');
  return (
    <Panel flush style={styles.row}>
      <Touch onPress={onOpen} style={styles.words}>
        <Txt type="strong">{name}</Txt>
        {children}
      </Touch>
      <IconAction kind="quiet" icon={Pencil} label={t('shelves.edit', { name })} onPress={onEdit} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: space.sm },
  words: { flex: 1, gap: 2, paddingLeft: space.lg, paddingVertical: space.sm },
});
