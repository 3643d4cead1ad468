import type { Book } from '@bookbox/rules';
import { type Copy, DISPLAYS } from '@bookbox/schemas';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Action } from '../../components/Action';
import { Inline } from '../../components/Flex';
import { afterPaint } from '../../state/afterPaint';
import { turnAll } from './shelfEdits';

export const TurnAll = memo(function TurnAll({ row }: { row: readonly Book[] }): ReactElement {
  const { t } = useTranslation('shelf');
  const [turning, setTurning] = useState<Copy['display']>();
  const start = (display: Copy['display']): void => {
    setTurning(display);
    // Thousands of edits take a while, so the button shows that it is busy first.
    afterPaint(() => void turnAll(row, display).finally(() => setTurning(undefined)));
  };
  return (
    <Inline wrap>
      {DISPLAYS.map((display) => (
        <Action
          key={display}
          grow
          label={t(`all.${display}`)}
          busy={turning === display}
          disabled={row.every(({ copy }) => copy.display === display)}
          onPress={() => start(display)}
        />
      ))}
    </Inline>
  );
});
