export type DocumentFields = Record<string, unknown>;

export interface ElementChange {
  added: unknown[];
  removed: unknown[];
  /** The order keys of all elements, for an array whose order the user sees. */
  order?: string[];
}

/** The difference between two versions of a document. */
export interface DocumentPatch {
  fields: DocumentFields;
  /** Arrays that change by element, so that concurrent additions both survive. */
  elements: Record<string, ElementChange>;
}

export type DocumentWrite = {documentId: string} & (
  | {operation: 'create'; payload: DocumentFields}
  | {operation: 'update'; payload: DocumentPatch}
  | {operation: 'delete'; payload: null}
);

export const ORDERED_ELEMENT_FIELDS = ['phones', 'emails'];
const ELEMENT_FIELDS = [...ORDERED_ELEMENT_FIELDS, 'memberIds', 'mergedFrom', 'distinctFromIds'];

function getOrderKey(element: unknown): string {
  if (typeof element === 'string') {
    return element;
  }
  const {rawText, address} = element as {rawText?: string; address?: string};
  return rawText ?? address ?? '';
}

// Schema parsing gives equal elements the same key order, so their JSON is comparable.
function subtractElements(elements: unknown[], excludedElements: unknown[]): unknown[] {
  const excludedJson = new Set(excludedElements.map(element => JSON.stringify(element)));
  return elements.filter(element => !excludedJson.has(JSON.stringify(element)));
}

function buildElementChange(
  field: string,
  oldElements: unknown[],
  newElements: unknown[],
): ElementChange {
  return {
    added: subtractElements(newElements, oldElements),
    removed: subtractElements(oldElements, newElements),
    ...(ORDERED_ELEMENT_FIELDS.includes(field) && {order: newElements.map(getOrderKey)}),
  };
}

/** Returns the patch from `oldFields` to `newFields`, or null when they are equal. */
export function createPatch(
  oldFields: DocumentFields,
  newFields: DocumentFields,
): DocumentPatch | null {
  const changedFields = Object.keys(newFields).filter(
    field => JSON.stringify(oldFields[field]) !== JSON.stringify(newFields[field]),
  );
  if (changedFields.length === 0) {
    return null;
  }

  const patch: DocumentPatch = {fields: {}, elements: {}};
  for (const field of changedFields) {
    if (ELEMENT_FIELDS.includes(field)) {
      const [oldElements, newElements] = [oldFields[field], newFields[field]] as unknown[][];
      patch.elements[field] = buildElementChange(field, oldElements, newElements);
    } else {
      patch.fields[field] = newFields[field];
    }
  }
  return patch;
}

/** Sorts `elements` by the index of their key in `order`. Elements that it lacks come last. */
export function sortElements(elements: unknown[], order: unknown[]): unknown[] {
  function getRank(element: unknown): number {
    const index = order.indexOf(getOrderKey(element));
    return index === -1 ? order.length : index;
  }
  return [...elements].sort((first, second) => getRank(first) - getRank(second));
}

/** Returns `fields` as the server will hold them once it has `patch`. */
export function applyPatch<Fields extends DocumentFields>(
  fields: Fields,
  patch: DocumentPatch,
): Fields {
  const patchedArrays: DocumentFields = {};
  for (const [field, {added, removed, order = []}] of Object.entries(patch.elements)) {
    const keptElements = subtractElements(fields[field] as unknown[], removed);
    const elements = [...keptElements, ...subtractElements(added, keptElements)];
    patchedArrays[field] = sortElements(elements, order);
  }
  return {...fields, ...patch.fields, ...patchedArrays};
}

/** Returns `olderPatch` without the changes that `newerPatch` replaces. */
export function omitSupersededChanges(
  olderPatch: DocumentPatch,
  newerPatch: DocumentPatch,
): DocumentPatch {
  const fields = Object.entries(olderPatch.fields).filter(
    ([field]) => !(field in newerPatch.fields),
  );
  const elements = Object.entries(olderPatch.elements).map(([field, olderChange]) => {
    const newerChange = newerPatch.elements[field] ?? {added: [], removed: []};
    const change: ElementChange = {
      added: subtractElements(olderChange.added, newerChange.removed),
      removed: subtractElements(olderChange.removed, newerChange.added),
      order: newerChange.order ?? olderChange.order,
    };
    return [field, change];
  });
  return {fields: Object.fromEntries(fields), elements: Object.fromEntries(elements)};
}
