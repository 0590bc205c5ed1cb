import {type ReactElement, useEffect, useReducer, useRef} from 'react';
import {createRoot} from 'react-dom/client';
import {AddressBookSection} from './AddressBookSection';
import {DeviceSection} from './DeviceSection';
import {FilesSection} from './FilesSection';
import {HandOffsSection} from './HandOffsSection';
import {LoginsSection} from './LoginsSection';
import {NotificationsSection} from './NotificationsSection';

const POLL_INTERVAL_MS = 300;

function Preview(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [, refreshPanel] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    const timer = setInterval(refreshPanel, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  const phone = frameRef.current?.contentWindow?.previewPhone;
  return (
    <>
      <iframe ref={frameRef} title="Phone" src={`./phone.html${window.location.search}`} />
      <aside onChange={refreshPanel}>
        {phone && (
          <>
            <LoginsSection {...phone} />
            <DeviceSection {...phone.adapters} />
            <NotificationsSection {...phone.adapters} />
            <AddressBookSection {...phone.adapters} />
            <HandOffsSection {...phone.adapters} />
            <FilesSection {...phone.adapters} />
          </>
        )}
      </aside>
    </>
  );
}

createRoot(document.getElementById('root')!).render(<Preview />);
