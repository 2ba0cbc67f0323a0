export const fillParent = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  border: 0,
} as const;
