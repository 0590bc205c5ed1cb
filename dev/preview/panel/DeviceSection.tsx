import {format, milliseconds} from 'date-fns';
import type {ReactElement} from 'react';
import type {FakeAdapters} from '../../fakes/createFakeAdapters';
import {Toggle} from './controls';

export function DeviceSection(adapters: FakeAdapters): ReactElement {
  const {network, foreground, clock, incomingLinks} = adapters;

  // The app's timers run in real time. Returning to the foreground makes it read the clock again.
  function advanceTime(durationMs: number): void {
    foreground.setInForeground(false);
    clock.advanceTime(durationMs);
    foreground.setInForeground(true);
  }

  return (
    <section>
      <h2>Device</h2>
      <Toggle label="Online" value={network.isOnline()} onChange={network.setOnline} />
      <Toggle
        label="App in the foreground"
        value={foreground.isInForeground()}
        onChange={foreground.setInForeground}
      />
      <div className="row">
        {format(clock.getTime(), 'EEE d MMM HH:mm')}
        <button onClick={() => advanceTime(milliseconds({hours: 1}))}>+1 hour</button>
        <button onClick={() => advanceTime(milliseconds({days: 1}))}>+1 day</button>
      </div>
      <form className="row" action={form => incomingLinks.openUrl(String(form.get('url')))}>
        <input name="url" aria-label="Link" placeholder="pitchfolio://" required />
        <button>Open link</button>
      </form>
    </section>
  );
}
