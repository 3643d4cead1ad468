import type { Book } from '@bookbox/rules';
import { DISPLAYS } from '@bookbox/schemas';
import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowLeftToLine from 'lucide-react-native/icons/arrow-left-to-line';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Action, IconAction } from '../../components/Action';
import { FilterChip } from '../../components/FilterChip';
import { Column, Inline } from '../../components/Flex';
import { Panel } from '../../components/Panel';
import { Txt } from '../../components/Txt';
import { BadgeRow } from '../library/badges/BadgeRow';
import { titleLabel } from '../library/bookLabels';
import { turnCopy } from './shelfEdits';

interface Props {
  book: Book;
  at: number;
  total: number;
  onMove(copyId: string, to: number): void;
}

/** All that a drag does, as buttons, and which way the book faces. */
export function ChosenBook({ book: { copy, edition }, at, total, onMove }: Props): ReactElement {
  const { t } = useTranslation('shelf');
  const title = titleLabel(edition, useTranslation('library').t);
  const navigation = useNavigation();
  const move = (name: 'first' | 'left' | 'right' | 'last', to: number) => ({
    label: t(`move.${name}`),
    disabled: to === at || to < 0 || to >= total,
    onPress: () => onMove(copy.id, to),
  });
  return (
    <Panel>
      <Inline spread>
        <IconAction icon={ArrowLeftToLine} {...move('first', 0)} />
        <IconAction icon={ArrowLeft} {...move('left', at - 1)} />
        <Column grow>
          <Txt type="caption" centred aria-live="polite">
            {t('place', { at: at + 1, total })}
          </Txt>
        </Column>
        <IconAction icon={ArrowRight} {...move('right', at + 1)} />
        <IconAction icon={ArrowRightToLine} {...move('last', total - 1)} />
      </Inline>
      <Column gap="xs">
        <Txt type="heading" role="heading" aria-level={2} numberOfLines={2}>
          {title}
        </Txt>
        <BadgeRow badges={copy} />
      </Column>
      <Inline wrap spread gap="none">
        <Inline wrap role="radiogroup" aria-label={t('facing')}>
          {DISPLAYS.map((display) => (
            <FilterChip
              key={display}
              role="radio"
              label={t(`display.${display}`)}
              on={copy.display === display}
              onPress={() => void turnCopy(copy, display)}
            />
          ))}
        </Inline>
        <Action
          kind="quiet"
          label={t('open')}
          onPress={() => navigation.navigate('Copy', { id: copy.id })}
        />
      </Inline>
    </Panel>
  );
}
