import {
  createContext,
  createRef,
  useCallback,
  useContext,
  useState,
} from 'react';
import type { ScrollView, View } from 'react-native';
import { gap } from '../../../theme';

function createFieldAnchors() {
  const scroller = createRef<ScrollView>();
  const content = createRef<View>();
  const fields = new Map<string, View>();

  const topOf = (name: string) =>
    new Promise<number>(resolve => {
      const field = fields.get(name);
      if (field && content.current) {
        field.measureLayout(
          content.current,
          (_left, top) => resolve(top),
          () => resolve(Infinity),
        );
      } else {
        resolve(Infinity);
      }
    });

  return {
    scroller,
    content,
    fields,
    /** Goes to the top of the page if none of the names is a field's. */
    async scrollToFirst(names: string[]) {
      const top = Math.min(...(await Promise.all(names.map(topOf))));
      scroller.current?.scrollTo({
        y: top === Infinity ? 0 : Math.max(0, top - gap[32]),
      });
    },
  };
}

/** Where a form's fields are on its page. Give it to the `Page`. */
export type FieldAnchors = ReturnType<typeof createFieldAnchors>;

export const FieldAnchorsContext = createContext<FieldAnchors | undefined>(
  undefined,
);

export const useFieldAnchors = () => useState(createFieldAnchors)[0];

/** A ref for the view that holds the named field. */
export function useFieldAnchor(name: string) {
  const fields = useContext(FieldAnchorsContext)?.fields;
  return useCallback(
    (view: View) => {
      fields?.set(name, view);
      return () => {
        fields?.delete(name);
      };
    },
    [fields, name],
  );
}
