import type {FileToPick} from '../../fakes/files';
import type {Scene, SceneDriver} from '../types';

const LEADS_FILE = {
  name: 'Freight expo leads.csv',
  text: [
    'Name,Company,Job title,Mobile,Email,Stand,Notes',
    'Carmen Ibarra,Delta Haulage,Fleet Manager,415 555 0161,carmen@deltahaulage.example,B12,Runs 40 trucks',
    'Owen Pritchard,Summit Parcels,Operations Lead,4.15555E+09,owen@summitparcels.example,C03,',
    'Carmen Ibarra,Delta Haulage,,510 555 0162,carmen@deltahaulage.example,B12,',
    'Yuki Mori,Eastgate Foods,Buyer,212 555 0163,,A07,',
    ',,,,,D01,Left before we could talk',
  ].join('\n'),
};

const HEADERLESS_FILE = {
  name: 'list.csv',
  text: 'Carmen Ibarra,carmen@deltahaulage.example\nYuki Mori,yuki@eastgate.example',
};

const VCARD_FILE = {
  name: 'Carmen Ibarra.vcf',
  text: 'BEGIN:VCARD\nVERSION:3.0\nFN:Carmen Ibarra\nORG:Delta Haulage\nTEL:415 555 0161\nEND:VCARD\n',
};

const BROKEN_VCARD_FILE = {name: 'cards.vcf', text: 'BEGIN:VCARD\nFN:Yuki Mori\n'.repeat(8)};

async function pickFile(app: SceneDriver, buttonName: string, file: FileToPick): Promise<void> {
  await app.controlAdapters(
    (adapters, fileToPick) => adapters.files.setFileToPick(fileToPick),
    file,
  );
  await app.pressButton(buttonName);
}

async function openFileAction(app: SceneDriver, name: RegExp): Promise<void> {
  await app.openTab('Contacts');
  await app.pressButton('Import or export a file');
  await app.pressButton(name);
}

export const scenes: Scene[] = [
  {
    name: 'files-import-result',
    login: 'empty',
    async run(app: SceneDriver): Promise<void> {
      await openFileAction(app, /Import from a file/);
      await app.captureScreen('files-import');
      await pickFile(app, 'Choose a file', {name: 'leads.xlsx', text: ''});
      await app.waitForText("We couldn't read that file");
      await app.captureScreen('files-import-refused');
      await pickFile(app, 'Choose a file', VCARD_FILE);
      await app.waitForText(VCARD_FILE.name);
      await app.captureScreen('files-import-vcard');
      await pickFile(app, 'Change file', BROKEN_VCARD_FILE);
      await app.waitForText(BROKEN_VCARD_FILE.name);
      await app.captureScreen('files-import-no-contacts');
      await app.pressText('See all');
      await app.captureScreen('files-import-skipped');
      await app.closeSheet();
      await pickFile(app, 'Change file', HEADERLESS_FILE);
      await app.waitForText(HEADERLESS_FILE.name);
      await app.captureScreen('files-import-no-header');
      await pickFile(app, 'Change file', LEADS_FILE);
      await app.waitForText(LEADS_FILE.name);
      await app.captureScreen('files-import-preview');
      await app.scrollToText('Mobile');
      await app.captureScreen('files-import-columns');
      await app.pressButton('Stand: Not imported');
      await app.captureScreen('files-import-column-meaning');
      await app.pressRole('radio', 'Note');
      await app.pressButton('Import contacts');
      await app.waitForText('Import finished');
    },
  },
  {
    name: 'files-export-empty',
    login: 'partner',
    async run(app: SceneDriver): Promise<void> {
      await openFileAction(app, /Export contacts/);
      await app.waitForText(/^There are no contacts/);
    },
  },
  {
    name: 'files-export',
    async run(app: SceneDriver): Promise<void> {
      await openFileAction(app, /Export contacts/);
      await app.waitForText(/^Export \d+ contacts/);
    },
  },
];
