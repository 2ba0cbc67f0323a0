/** Something that the phone could not do, with a message fit to show. */
export class DeviceFault extends Error {
  constructor(message: string, readonly reason?: unknown) {
    super(message);
    this.name = 'DeviceFault';
  }
}

export const couldNotSave = (reason: unknown) =>
  new DeviceFault(
    "This couldn't be saved on the phone. Free some storage and try again.",
    reason,
  );
