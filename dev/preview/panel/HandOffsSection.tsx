import type {ReactElement} from 'react';
import type {FakeAdapters} from '../../fakes/createFakeAdapters';
import {Toggle} from './controls';

const VISIBLE_HAND_OFF_COUNT = 5;

function formatValues(record: object): string {
  return Object.values(record).filter(Boolean).join(' · ');
}

export function HandOffsSection({handOff, shareSheet, clipboard}: FakeAdapters): ReactElement {
  const sharedContent = shareSheet.getSharedContent().at(-1);
  return (
    <section>
      <h2>Hand-offs to other apps</h2>
      <Toggle label="Fail to open" value={handOff.isFailing()} onChange={handOff.setFailing} />
      {handOff
        .getHandOffs()
        .slice(-VISIBLE_HAND_OFF_COUNT)
        .map((entry, index) => (
          <p key={index}>{formatValues(entry)}</p>
        ))}
      {sharedContent && <p>Share sheet: {formatValues(sharedContent)}</p>}
      {clipboard.getText() && <p>Clipboard: {clipboard.getText()}</p>}
    </section>
  );
}
