import {type CollectionName, type DocumentOf, getCompiledSchema} from './collections';
import {type DocumentFields, ORDERED_ELEMENT_FIELDS, sortElements} from './documentPatch';

/**
 * Returns the document that Firestore stores as `data`, or null when it does not fit its schema.
 * Fields that this version does not know are left out; patches never remove them on the server.
 */
export function parseStoredDocument<Name extends CollectionName>(
  collection: Name,
  id: string,
  data: DocumentFields,
): DocumentOf<Name> | null {
  const result = getCompiledSchema(collection).safeParse({...data, id});
  if (!result.success) {
    return null;
  }
  const fields: DocumentFields = result.data;
  for (const field of ORDERED_ELEMENT_FIELDS) {
    const [elements, order] = [fields[field], data[`${field}Order`]];
    if (Array.isArray(elements) && Array.isArray(order)) {
      fields[field] = sortElements(elements, order);
    }
  }
  return fields as DocumentOf<Name>;
}
