/** "1 change is", "3 changes are". */
export const counted = (count: number, one: string, many: string) =>
  `${count} ${count === 1 ? one : many}`;

export const waitingText = (count: number) =>
  `${counted(count, 'change is', 'changes are')} waiting to be sent.`;
