import type {ReactElement} from 'react';
import {Banner} from './Banner';

/** The inline error of a sign-in request. Renders nothing without a `message`. */
export function RequestError({message}: {message: string | undefined}): ReactElement | null {
  return message ? <Banner tone="danger" message={message} /> : null;
}
