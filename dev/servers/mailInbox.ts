import {getExecutablePath, getOutputPath} from '../paths';
import {LOOPBACK_HOST, PORTS} from '../ports';
import type {RunningServer} from './jsonServer';
import {startProcessServer} from './processServer';

/** Starts MailDev, which accepts all mail and shows it on a web page. */
export function startMailInbox(): Promise<RunningServer> {
  return startProcessServer({
    name: 'mail-inbox',
    command: getExecutablePath('maildev'),
    args: [
      `--ip=${LOOPBACK_HOST}`,
      `--smtp=${PORTS.smtp}`,
      `--web-ip=${LOOPBACK_HOST}`,
      `--web=${PORTS.mailInbox}`,
      `--mail-directory=${getOutputPath('mail')}`,
      // Its certificate is self-signed, which the functions would refuse.
      '--hide-extensions=STARTTLS',
    ],
    readyPattern: new RegExp(`http://.*:${PORTS.mailInbox}`),
  });
}
