import {create} from 'zustand';

export interface LastCall {
  contactId: string;
  contactName: string;
  startedAt: number;
}

/** The latest call started in the app, until the user has been offered a note and a follow-up. */
export const useLastCallStore = create<{lastCall: LastCall | null}>(() => ({lastCall: null}));

export function setLastCall(lastCall: LastCall): void {
  useLastCallStore.setState({lastCall});
}

export function clearLastCall(): void {
  useLastCallStore.setState({lastCall: null});
}
