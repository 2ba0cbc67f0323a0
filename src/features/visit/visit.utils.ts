export const photoSlots = [
  { kind: 'before', title: 'Before photos' },
  { kind: 'after', title: 'After photos' },
] as const;
