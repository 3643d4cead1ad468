import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { IconAction } from './Action';
import { Inline } from './Flex';
import { Txt } from './Txt';

interface Step {
  label: string;
  disabled?: boolean;
  onPress(): void;
}

/** A period's name between the ways to the one before and the one after. */
export function Stepper(props: { title: string; back: Step; forward: Step }): ReactElement {
  return (
    <Inline spread>
      <IconAction icon={ChevronLeft} {...props.back} />
      <Txt type="heading" role="heading" aria-level={2} aria-live="polite" centred>
        {props.title}
      </Txt>
      <IconAction icon={ChevronRight} {...props.forward} />
    </Inline>
  );
}
