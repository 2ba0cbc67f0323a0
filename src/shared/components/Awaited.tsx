import type { ReactNode } from 'react';
import { LoadingRows, NothingHere } from './ui';

interface Props {
  /** As in "Loading the report". */
  name: string;
  fetch: { done?: true; problem?: string; retry(): void };
  /** Shown once it is done. */
  children?: ReactNode;
}

/** Stands in for something that is not on the phone and is being fetched. */
export function Awaited({ name, fetch, children }: Props) {
  if (fetch.problem) {
    return (
      <NothingHere
        icon="cloud-alert-outline"
        tone="warning"
        title={`Couldn't load ${name}.`}
        detail={fetch.problem}
        action={{ label: 'Try again', onPress: fetch.retry }}
      />
    );
  }
  return fetch.done ? children : <LoadingRows label={`Loading ${name}`} />;
}
