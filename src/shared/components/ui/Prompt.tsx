import type { ReactNode } from 'react';
import type { Tone } from '../../../theme';
import type { Action } from './ActionButton';
import { ActionRow } from './ActionRow';
import { Copy } from './Copy';
import { Emblem, type GlyphName } from './Glyph';
import { Overlay } from './Overlay';

interface Props {
  icon: GlyphName;
  tone?: Tone;
  title: string;
  message: string;
  /** Left out when the children hold the buttons. */
  confirm?: Action;
  closeLabel?: string;
  onClose(): void;
  children?: ReactNode;
}

/** A question that must be answered before going on. */
export function Prompt({
  icon,
  tone = 'brand',
  title,
  message,
  confirm,
  closeLabel = 'Cancel',
  onClose,
  children,
}: Props) {
  return (
    <Overlay title={title} place="centre" onClose={onClose}>
      <Emblem name={icon} tone={tone} />
      <Copy role="heading" kind="title" centred>
        {title}
      </Copy>
      <Copy ink="quiet" centred>
        {message}
      </Copy>
      {children}
      {confirm && (
        <ActionRow
          actions={[{ label: closeLabel, onPress: onClose }, confirm]}
        />
      )}
    </Overlay>
  );
}
