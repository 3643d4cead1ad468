import type { ReactElement } from 'react';
import { Txt, type Ink } from '../../components/Txt';

interface Props {
  title: string;
  byline: string;
  ink?: Ink;
}

/** A book's title in a row, with its byline under it when there is one. */
export function BookHeading({ title, byline, ink }: Props): ReactElement {
  return (
    <>
      <Txt type="strong" ink={ink} numberOfLines={2}>
        {title}
      </Txt>
      {byline ? (
        <Txt type="small" ink="faint" numberOfLines={1}>
          {byline}
        </Txt>
      ) : null}
    </>
  );
}
