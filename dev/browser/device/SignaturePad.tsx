import { useEffect, useImperativeHandle, useRef } from 'react';
import Pad from 'signature_pad';
import type { SignaturePadProps } from '../../../src/services/device';
import { paper } from '../../../src/theme';
import { fillParent } from './fillParent';

export function SignaturePad({ ref, label, onStroke }: SignaturePadProps) {
  const canvas = useRef<HTMLCanvasElement>(null);
  const pad = useRef<Pad>(null);

  useEffect(() => {
    const element = canvas.current!;
    Object.assign(element, {
      width: element.offsetWidth,
      height: element.offsetHeight,
    });
    pad.current = new Pad(element, {
      backgroundColor: paper.white,
      penColor: paper.ink,
    });
    return () => pad.current?.off();
  }, []);

  useImperativeHandle(ref, () => ({
    clear: () => pad.current?.clear(),
    read: async () =>
      pad.current?.isEmpty()
        ? null
        : pad.current?.toDataURL('image/jpeg').split(',')[1] ?? null,
  }));

  return (
    <canvas
      ref={canvas}
      role="img"
      aria-label={label}
      onPointerDown={onStroke}
      style={fillParent}
    />
  );
}
