import {openContactFile} from '@pitchfolio/domain';
import {createTestContext} from '../../../__tests__/support/testContext';
import {selectDocuments} from '../../database/documents';
import {listPendingEntries} from '../../database/repositories/outbox';
import {importContactFile, pickContactFile} from './importContactFile';

const LEADS = [
  'Name,Phone,Email,Notes',
  'Ana Reed,212 555 0100,ana@acme.example,Wants a pilot',
  'Ben Cole,212 555 0100,,',
  'Ana Reed,415 555 0132,ana@acme.example,Call in May',
  'Mike,4.15555E+09,,Met at the fair',
  ',,,No contact',
].join('\n');

const LARGE_FILE = openContactFile('large.csv', `Name\n${'Ana Reed\n'.repeat(600)}`);

describe('pickContactFile', () => {
  it('returns null when the user cancels', async () => {
    expect(await pickContactFile(await createTestContext())).toBeNull();
  });

  it.each([
    ['LEADS.CSV', 'Name\nAna', 'csv'],
    ['leads 12.03', 'Name\nAna', 'csv'],
    ['card.txt', '\ufeffBEGIN:VCARD\nFN:Ana\nEND:VCARD', 'vcard'],
  ])('opens %s', async (name, text, format) => {
    const context = await createTestContext();
    context.adapters.files.setFileToPick({name, text});

    expect(await pickContactFile(context)).toMatchObject({format});
  });

  it.each([
    [{name: 'leads.xlsx'}, /can't read \.xlsx files.*CSV UTF-8/],
    [{sizeBytes: 50 * 1024 * 1024 + 1}, /over the 50 MB limit\. Split it/],
    [{isUnreadable: true}, /isn't saved as UTF-8.*CSV UTF-8/],
    [{text: 'Name\nM\ufffdller'}, /isn't saved as UTF-8/],
    [{text: 'N\0a\0m\0e\0'}, /isn't saved as UTF-8/],
    [{text: '\ufeff\r\n'}, /is empty/],
    [{text: '<!DOCTYPE html><title>Sign in</title>'}, /isn't a CSV or vCard file/],
    [{text: '[{"name": "Ana"}]'}, /isn't a CSV or vCard file/],
    [{text: `Name${',x'.repeat(2_000)}`}, /more than 2,000 columns/],
  ])('refuses case %# with its cause', async (fields, message) => {
    const context = await createTestContext();
    context.adapters.files.setFileToPick({name: 'leads.csv', text: 'Name\nAna', ...fields});

    await expect(pickContactFile(context)).rejects.toThrow(message);
  });
});

describe('importContactFile', () => {
  it('counts added, merged and skipped rows, and keeps colleagues on one number apart', async () => {
    const context = await createTestContext();

    const result = await importContactFile(context, openContactFile('leads.csv', LEADS));

    expect(result).toMatchObject({
      addedCount: 3,
      mergedCount: 1,
      skippedRows: [{rowNumber: 6}],
      truncatedNumberCount: 1,
    });
  });

  it('stores the notes column as notes', async () => {
    const context = await createTestContext();

    await importContactFile(context, openContactFile('leads.csv', LEADS));

    const notes = await selectDocuments(context.database, 'notes', '');
    expect(notes.map(note => note.body).sort()).toEqual([
      'Call in May',
      'Met at the fair',
      'Wants a pilot',
    ]);
  });

  it('changes nothing when the file is imported again', async () => {
    const context = await createTestContext();
    await importContactFile(context, openContactFile('leads.csv', LEADS));
    const entriesBefore = await listPendingEntries(context.database, 1_000);

    const result = await importContactFile(context, openContactFile('leads.csv', LEADS));

    expect(result).toMatchObject({addedCount: 0, mergedCount: 0, unchangedCount: 4});
    expect(await listPendingEntries(context.database, 1_000)).toEqual(entriesBefore);
  });

  it('reports counted progress while it parses', async () => {
    const context = await createTestContext();
    const controller = new AbortController();
    const onProgress = jest.fn(() => controller.abort());

    await importContactFile(context, LARGE_FILE, {signal: controller.signal, onProgress});

    expect(onProgress.mock.calls).toEqual([
      [{phase: 'reading', completedCount: 250, totalCount: 600}],
    ]);
  });

  it('stores nothing when it is stopped while parsing', async () => {
    const context = await createTestContext();
    const controller = new AbortController();

    const result = await importContactFile(context, LARGE_FILE, {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });

    expect(result.isInterrupted).toBe(true);
    expect(await selectDocuments(context.database, 'contacts', '')).toEqual([]);
  });
});
