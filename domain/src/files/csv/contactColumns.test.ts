import {setColumnMeaning} from './contactColumns';
import {openContactsCsv, setFirstRowAsHeader} from './contactsCsv';

function getMeanings(text: string): string[] {
  return openContactsCsv(text).columns.map(column => column.meaning);
}

describe('columns', () => {
  it('finds addresses and numbers by their content when there is no header', () => {
    expect(getMeanings('Ana,ana@example.com,415 555 0132,4155550100')).toEqual([
      'unused',
      'email',
      'phone',
      'unused',
    ]);
  });

  it('leaves an unknown column of repeated addresses unused', () => {
    expect(getMeanings('Name,Rep\nAna,alex@seller.example\nBen,alex@seller.example')).toEqual([
      'fullName',
      'unused',
    ]);
  });

  it('takes an unrecognised first row as the header on request', () => {
    const csv = openContactsCsv('Imię;Poczta\nAna;ana@example.com');

    expect(setFirstRowAsHeader(csv, true).columns).toEqual([
      {header: 'Imię', meaning: 'unused', sampleValues: ['Ana']},
      {header: 'Poczta', meaning: 'email', sampleValues: ['ana@example.com']},
    ]);
  });

  it('leaves the label of an unused column unused', () => {
    expect(getMeanings('Name,Website 1 - Label,Website 1 - Value')).toEqual([
      'fullName',
      'unused',
      'unused',
    ]);
  });

  it('keeps a title column in which only a few values are honorifics', () => {
    expect(getMeanings('Name,Title\nAna,Dr\nBen,Buyer\nCy,Owner')).toEqual(['fullName', 'title']);
  });

  it('does not take a row with a number as the header', () => {
    expect(openContactsCsv('Ana Reed,Mobile,4155550132').table.headerRowNumber).toBe(0);
  });

  it('moves a meaning that only one column can have', () => {
    const {columns} = openContactsCsv('Company,Trading as\nBF Ltd,Blue Fern');

    expect(setColumnMeaning(columns, 1, 'org').map(column => column.meaning)).toEqual([
      'unused',
      'org',
    ]);
  });
});
