import { atom, useRecoilValue, type RecoilState } from 'recoil';
import type { Observable } from '../observable';

const atoms = new WeakMap<object, unknown>();
let atomCount = 0;

function atomFor<T>(source: Observable<T>): RecoilState<T> {
  if (!atoms.has(source)) {
    const mirror = atom<T>({
      key: `observed-${atomCount++}`,
      // Recoil would otherwise freeze the services' own objects.
      dangerouslyAllowMutability: true,
      effects: [
        ({ setSelf }) => {
          setSelf(source.get());
          return source.subscribe(() => setSelf(source.get()));
        },
      ],
    });
    atoms.set(source, mirror);
  }
  return atoms.get(source) as RecoilState<T>;
}

/** Reads a service's state through recoil. Nothing else here depends on recoil. */
export const useObserved = <T>(source: Observable<T>): T =>
  useRecoilValue(atomFor(source));
