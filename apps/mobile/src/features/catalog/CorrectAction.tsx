import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconAction } from '../../components/Action';
import { useIsMaintainer } from './propose';

/** Shown to maintainers only. */
export function CorrectAction({
  name,
  onPress,
}: {
  name: string;
  onPress(): void;
}): ReactElement | null {
  const { t } = useTranslation('catalog');
  if (!useIsMaintainer()) return null;
  return (
    <IconAction
      kind="quiet"
      icon={Pencil}
      label={t('propose.correct', { name })}
      onPress={onPress}
    />
  );
}
