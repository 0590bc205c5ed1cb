import type {HandOffAdapter} from '../../src/platform';

export type HandOff =
  | {type: 'sms'; e164: string; text: string}
  | {type: 'call'; phoneNumber: string; extension: string | null}
  | {type: 'mail'; address: string}
  | {type: 'browser'; url: string}
  | {type: 'settings'};

export interface FakeHandOffAdapter extends HandOffAdapter {
  /** Returns the hand-offs that succeeded, oldest first. */
  getHandOffs(): HandOff[];
  /** While failing, each method rejects as if no app could handle it. */
  setFailing(isFailing: boolean): void;
  isFailing(): boolean;
}

export function createFakeHandOffAdapter(): FakeHandOffAdapter {
  const handOffs: HandOff[] = [];
  let isFailing = false;

  async function recordHandOff(handOff: HandOff): Promise<void> {
    if (isFailing) {
      throw new Error(`No app handles a hand-off of type "${handOff.type}"`);
    }
    handOffs.push(handOff);
  }

  return {
    openSmsComposer: (e164, text) => recordHandOff({type: 'sms', e164, text}),
    openDialer: (phoneNumber, extension) => recordHandOff({type: 'call', phoneNumber, extension}),
    openMailComposer: address => recordHandOff({type: 'mail', address}),
    openBrowser: url => recordHandOff({type: 'browser', url}),
    openSystemSettings: () => recordHandOff({type: 'settings'}),
    getHandOffs: () => [...handOffs],
    isFailing: () => isFailing,
    setFailing(nextIsFailing) {
      isFailing = nextIsFailing;
    },
  };
}
