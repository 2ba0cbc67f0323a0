import type { Point } from '@fluebook/contract';
import type { Unsubscribe } from './signals';

/** The foreground position. */
export interface Locator {
  /** Never prompts. */
  isAllowed(): Promise<boolean>;
  /** Prompts if the system still will. */
  askPermission(): Promise<boolean>;
  /**
   * Reports every fix, starting with a current one, and null when the position
   * is lost. Any number of listeners may watch at once.
   */
  watch(listener: (fix: Point | null) => void): Unsubscribe;
}

/** The map fills its parent and keeps all that it shows in view. */
export interface JobMapProps {
  /** What a screen reader says in place of the map. */
  label: string;
  destination: Point;
  position?: Point;
  route?: readonly Point[];
}
