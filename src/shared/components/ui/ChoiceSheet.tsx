import type { ReactNode } from 'react';
import { ActionButton, type Action } from './ActionButton';
import { Copy } from './Copy';
import { Overlay } from './Overlay';

interface Props {
  title: string;
  choices: Action[];
  closeLabel?: string;
  onClose(): void;
  children?: ReactNode;
}

/** Options that rise from the bottom, within reach of a thumb. */
export function ChoiceSheet({
  title,
  choices,
  closeLabel = 'Cancel',
  onClose,
  children,
}: Props) {
  return (
    <Overlay title={title} place="bottom" onClose={onClose}>
      <Copy role="heading" kind="heading" centred>
        {title}
      </Copy>
      {children}
      {choices.map(choice => (
        <ActionButton key={choice.label} look="outline" {...choice} />
      ))}
      <ActionButton label={closeLabel} look="plain" onPress={onClose} />
    </Overlay>
  );
}
