import type {ReactElement} from 'react';
import {getLoopbackUrl, PORTS} from '../../ports';
import {TEST_LOGINS, TEST_PASSWORD} from '../../testLogins';
import type {PreviewPhone} from '../previewPhone';

export function LoginsSection({signIn}: PreviewPhone): ReactElement {
  const phoneNumber = Number(new URLSearchParams(window.location.search).get('phone')) || 1;
  return (
    <section>
      <h2>Test logins</h2>
      {Object.entries(TEST_LOGINS).map(([loginName, {email}]) => (
        <button key={loginName} onClick={() => signIn(email)}>
          <b>{loginName}</b> {email}
        </button>
      ))}
      <p>Password: {TEST_PASSWORD}</p>
      <div className="row">
        <a href={getLoopbackUrl(PORTS.mailInbox)} target="_blank">
          Mail inbox
        </a>
        <a href={`?phone=${phoneNumber + 1}`} target="_blank">
          Open another phone
        </a>
      </div>
    </section>
  );
}
