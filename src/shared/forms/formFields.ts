import type { FieldMessages } from '@fluebook/contract';
import {
  createContext,
  createRef,
  useCallback,
  useContext,
  useSyncExternalStore,
} from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import type { ScrollView, View } from 'react-native';
import { cell } from '../../services/observable';
import { gap } from '../../theme';

/** Where a form's fields are on its page, and what is wrong with each. Give it to the `Page`. */
export function createFormFields() {
  const scroller = createRef<ScrollView>();
  const content = createRef<View>();
  const views = new Map<string, View>();
  const problems = cell<FieldMessages>({});

  const topOf = (name: string) =>
    new Promise<number>(resolve => {
      const view = views.get(name);
      if (view && content.current) {
        view.measureLayout(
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
    views,
    problems,
    /** Every edit passes through this, which may hold it back to ask a question. */
    gate: createRef<(name: string, edit: () => void) => void>(),

    /** Marks the fields, and scrolls to the one nearest the top. */
    async pointOut(found: FieldMessages) {
      problems.set(found);
      const top = Math.min(
        ...(await Promise.all(Object.keys(found).map(topOf))),
      );
      if (top < Infinity) {
        scroller.current?.scrollTo({ y: Math.max(0, top - 3 * gap[32]) });
      }
    },
  };
}

export type FormFields = ReturnType<typeof createFormFields>;

export const FormFieldsContext = createContext<FormFields | undefined>(
  undefined,
);

const noProblems = cell<FieldMessages>({});

/** `anchor` is the ref for the view that stands for the named field. */
export function useFieldMark(name: string) {
  const { views, problems = noProblems } = useContext(FormFieldsContext) ?? {};
  return {
    problem: useSyncExternalStore(
      problems.subscribe,
      () => problems.get()[name],
    ),
    anchor: useCallback(
      (view: View | null) => {
        if (view) {
          views?.set(name, view);
        } else {
          views?.delete(name);
        }
      },
      [views, name],
    ),
  };
}

export interface FieldProps<Values extends FieldValues> {
  control: Control<Values, unknown, FieldValues>;
  name: FieldPath<Values>;
  label: string;
}

export function useField<Values extends FieldValues>({
  control,
  name,
}: Omit<FieldProps<Values>, 'label'>) {
  const gate = useContext(FormFieldsContext)?.gate;
  const { field, fieldState } = useController({ control, name });
  const { anchor, problem } = useFieldMark(name);
  return {
    ...field,
    anchor,
    problem: fieldState.error?.message ?? problem,
    onChange: (value: unknown) =>
      gate?.current
        ? gate.current(name, () => field.onChange(value))
        : field.onChange(value),
  };
}
