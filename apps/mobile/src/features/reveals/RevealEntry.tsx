import type { Reveal } from '@bookbox/schemas';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Ear from 'lucide-react-native/icons/ear';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Fact } from '../../components/Fact';
import { Column, Inline } from '../../components/Flex';
import { Tag } from '../../components/Tag';
import { Txt } from '../../components/Txt';
import { monthLabel } from '../../locales/dates';
import { OwnedWarning } from './OwnedWarning';
import { useIsCovered } from './peeks';
import { SpoilerCover } from './SpoilerCover';

const LABELS = {
  leak: { tone: 'caution', icon: Ear },
  confirmed: { tone: 'good', icon: BadgeCheck },
} as const;

interface Props {
  reveal: Reveal;
  /** Leaves out the month, edges, endpapers and artists. */
  compact?: boolean;
  /** Beside the title, and so hidden with it. */
  action?: ReactNode;
}

function Uncovered({ reveal, compact, action }: Props): ReactElement {
  const { t } = useTranslation('community');
  const design = { ...reveal, artists: reveal.artists.join(', ') };
  const parts = compact ? [] : (['edges', 'endpapers', 'artists'] as const);
  return (
    <>
      <Inline>
        <Column gap="none" grow>
          <Txt type="strong">{reveal.title}</Txt>
          {reveal.author ? (
            <Txt type="small" ink="faint">
              {reveal.author}
            </Txt>
          ) : null}
        </Column>
        {action}
      </Inline>
      {parts
        .filter((part) => design[part])
        .map((part) => (
          <Fact key={part} label={t(`reveals.fields.${part}`)} value={design[part]} />
        ))}
    </>
  );
}

export function RevealEntry(props: Props): ReactElement {
  const { t } = useTranslation('community');
  const { reveal } = props;
  const kind = t(`reveals.kinds.${reveal.kind}`);
  const label = t(`reveals.labels.${reveal.label}`);
  return (
    <Column gap={props.compact ? 'xs' : 'sm'}>
      {/* On a decision's card, a tag would read as the state of the decision. */}
      {props.compact ? (
        <Txt type="caption" ink={reveal.label === 'leak' ? 'caution' : 'faint'}>
          {kind} · {label}
        </Txt>
      ) : (
        <Inline spread wrap>
          <Txt type="caption">
            {t('reveals.heading', { month: monthLabel(reveal.month), kind })}
          </Txt>
          <Tag label={label} {...LABELS[reveal.label]} />
        </Inline>
      )}
      {useIsCovered(reveal) ? <SpoilerCover reveal={reveal} /> : <Uncovered {...props} />}
      {reveal.kind === 'book' && <OwnedWarning key={reveal.id} reveal={reveal} />}
    </Column>
  );
}
