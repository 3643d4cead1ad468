import type { ProposedChange } from '@bookbox/schemas';
import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Action } from '../../components/Action';
import { AskSheet } from '../../components/AskSheet';
import { usePropose } from './propose';

interface Props {
  removal: Extract<ProposedChange, { type: 'removal' }>;
}

export function RemoveAction({ removal }: Props): ReactElement {
  const { t } = useTranslation('catalog');
  const navigation = useNavigation();
  const { reset } = useFormContext();
  const propose = usePropose();
  const [asking, setAsking] = useState(false);

  async function remove(): Promise<void> {
    setAsking(false);
    // Otherwise leaving would ask about corrections to what is being removed.
    reset();
    if (await propose({ change: removal })) navigation.goBack();
  }
  return (
    <>
      <Action icon={Trash} label={t('propose.remove')} onPress={() => setAsking(true)} />
      {asking && (
        <AskSheet
          destructive
          title={t('propose.removeTitle', { name: removal.name })}
          body={t('propose.removeBody')}
          confirmLabel={t('propose.remove')}
          onConfirm={() => void remove()}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
