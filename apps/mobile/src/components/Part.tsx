import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { Column, Inline } from './Flex';
import { Txt } from './Txt';

interface Props extends PropsWithChildren {
  title: string;
  action?: ReactNode;
}

/** A titled part of a page. */
export function Part({ title, action, children }: Props): ReactElement {
  return (
    <Column gap="sm">
      <Inline spread>
        <Txt type="caption" role="heading" aria-level={2}>
          {title}
        </Txt>
        {action}
      </Inline>
      {children}
    </Column>
  );
}
