import {MERGE_FIELDS, type MergeField, type MergeValues} from './mergeFields';

export interface RenderedTemplate {
  text: string;
  /** The names, as typed, that are not merge fields. */
  unknownFields: string[];
  /** The merge fields that have neither a value nor a fallback. */
  emptyFields: MergeField[];
}

const PLACEHOLDER_PATTERN = /\{\{([^{}|]*)(?:\|([^{}]*))?\}\}/g;

const FIELDS_BY_LOWER_CASE_NAME = new Map(MERGE_FIELDS.map(field => [field.toLowerCase(), field]));

/** Replaces each `{{field}}` or `{{field|fallback}}` in one pass, so a value is never expanded. */
export function renderTemplate(template: string, values: MergeValues): RenderedTemplate {
  const unknownFields = new Set<string>();
  const emptyFields = new Set<MergeField>();

  const text = template.replace(PLACEHOLDER_PATTERN, (_match, name: string, fallback?: string) => {
    const field = FIELDS_BY_LOWER_CASE_NAME.get(name.replace(/\s/g, '').toLowerCase());
    if (!field) {
      unknownFields.add(name.trim());
      return '';
    }
    const value = values[field]?.trim() || fallback?.trim();
    if (value === undefined) {
      emptyFields.add(field);
    }
    return value ?? '';
  });

  return {text, unknownFields: [...unknownFields], emptyFields: [...emptyFields]};
}

/** Combines the unknown and empty fields of `templates`, without repeats. */
export function listBlankFields(templates: RenderedTemplate[]): Omit<RenderedTemplate, 'text'> {
  return {
    unknownFields: [...new Set(templates.flatMap(template => template.unknownFields))],
    emptyFields: [...new Set(templates.flatMap(template => template.emptyFields))],
  };
}

/** Returns each distinct `{{placeholder}}` in `text`, with its braces. */
export function findPlaceholders(text: string): string[] {
  return [...new Set(text.match(PLACEHOLDER_PATTERN))];
}
