import fc from 'fast-check';
import {findPlaceholders, renderTemplate} from './renderTemplate';

describe('renderTemplate', () => {
  it.each([
    ['Hi {{firstName}}', 'Hi Ana'],
    ['Hi {{FIRSTNAME}}', 'Hi Ana'],
    ['Hi {{ first name }}', 'Hi Ana'],
    ['Hi {{firstName|there}}', 'Hi Ana'],
    ['Hi {{ lastName | there }}', 'Hi there'],
    ['Hi{{lastName|}}', 'Hi'],
    ['Welcome to {{org}}', "Welcome to St Anne's"],
    ['{firstName} and {{firstName', '{firstName} and {{firstName'],
  ])('renders %j as %j without a warning', (template, expectedText) => {
    const result = renderTemplate(template, {firstName: 'Ana', org: "St Anne's"});

    expect(result).toEqual({text: expectedText, unknownFields: [], emptyFields: []});
  });

  it.each([[''], ['  '], [null], [undefined]])('reports the empty value %j', firstName => {
    const result = renderTemplate('Hi {{firstName}},', {firstName});

    expect(result).toEqual({text: 'Hi ,', unknownFields: [], emptyFields: ['firstName']});
  });

  it('leaves unknown fields blank and names each once', () => {
    const result = renderTemplate('{{ city }}/{{city|Oslo}}/{{constructor}}', {});

    expect(result).toEqual({text: '//', unknownFields: ['city', 'constructor'], emptyFields: []});
  });

  it.each(['{{org}}', '$& $1', '<b>Ana</b>'])('inserts the value %j as text', firstName => {
    expect(renderTemplate('{{firstName}}', {firstName, org: 'Acme'}).text).toBe(firstName);
  });

  it('inserts any value unchanged apart from trimming', () => {
    fc.assert(
      fc.property(fc.string({unit: 'grapheme'}), org => {
        expect(renderTemplate('[{{org}}]', {org}).text).toBe(`[${org.trim()}]`);
      }),
      {seed: 3},
    );
  });
});

describe('findPlaceholders', () => {
  it('lists each placeholder once', () => {
    expect(findPlaceholders('{{org}} {x} {{org}} {{city}}')).toEqual(['{{org}}', '{{city}}']);
  });
});
