import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {COLLECTION_NAMES} from '@pitchfolio/domain';
import {fieldOverrides, indexes} from '../../firestore.indexes.json';

// The emulator runs any query, whereas Firestore refuses one that has no index.

interface QueryShape {
  collections: string[];
  /** The fields compared with `==` or `in`. */
  filters: string[];
  /** The sort fields and direction. Every index ends with the document id, in the same direction. */
  order?: {fields: string[]; directions: string[]};
}

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const SOURCE_DIRECTORIES = ['src/api', 'functions/src'];
const DOCUMENT_ID = '__name__';

/** Every query in the source, in file order. */
const QUERIES_BY_FILE: Record<string, QueryShape[]> = {
  'src/api/companyListeners.ts': [
    {collections: ['contacts', 'lists'], filters: ['companyId', 'sharedWithCompany']},
    {collections: ['playbooks'], filters: ['companyId', 'audience']},
    {collections: ['playbookItems'], filters: ['playbookId']},
  ],
  'src/api/documentDownload.ts': [
    {
      collections: COLLECTION_NAMES,
      filters: ['ownerId'],
      order: {fields: ['syncedAt', DOCUMENT_ID], directions: ['ASCENDING']},
    },
  ],
  'src/api/latestChange.ts': [
    {
      collections: COLLECTION_NAMES,
      filters: ['ownerId'],
      order: {fields: ['syncedAt', DOCUMENT_ID], directions: ['DESCENDING']},
    },
  ],
  'functions/src/accounts/purgeAccount.ts': [
    {
      collections: [...COLLECTION_NAMES, 'bounceTokens', 'vcardRuns', 'vcardTasks'],
      filters: ['ownerId'],
    },
  ],
  'functions/src/company/companyPlaybooks.ts': [
    {collections: ['playbooks'], filters: ['ownerId', 'companyId']},
    {collections: ['members'], filters: ['role']},
    {collections: ['playbookItems'], filters: ['playbookId']},
  ],
  'functions/src/company/inviteCodes.ts': [{collections: ['companies'], filters: ['inviteCodes']}],
  'functions/src/company/withdrawal.ts': [
    {collections: ['contacts', 'lists'], filters: ['ownerId', 'companyId']},
  ],
  'functions/src/mail/deliveryRecords.ts': [
    {collections: ['bounceTokens'], filters: ['ownerId', 'address']},
  ],
  'functions/src/vcard/recipients.ts': [
    {
      collections: ['contacts'],
      filters: ['ownerId', 'mergedIntoId'],
      order: {fields: [DOCUMENT_ID], directions: ['ASCENDING']},
    },
  ],
};

/** Returns the `where` and `orderBy` calls in `source`. Any that QueryShape cannot hold is `unsupported`. */
function findClauses(source: string) {
  return [...source.matchAll(/\b(where|orderBy|collectionGroup)\(\s*([^)]*)/g)].map(
    ([, method, text]) => {
      const field = text.includes('documentId(') ? DOCUMENT_ID : text.match(/^['`](\w+)/)?.[1];
      const isSupported = method === 'orderBy' || /,\s*'(==|in)'/.test(text);
      return isSupported ? `${method} ${field}` : 'unsupported';
    },
  );
}

function listClauses({filters, order}: QueryShape) {
  return [
    ...filters.map(field => `where ${field}`),
    ...(order?.fields ?? []).map(field => `orderBy ${field}`),
  ];
}

function hasSingleFieldIndex(collection: string, field: string) {
  return !fieldOverrides.some(
    override => override.collectionGroup === collection && override.fieldPath === field,
  );
}

function hasIndex(collection: string, {filters, order}: QueryShape, direction: string) {
  const sortFields = order?.fields.filter(field => field !== DOCUMENT_ID) ?? [];
  // Firestore merges single-field indexes for equality filters.
  if (sortFields.length === 0 && direction === 'ASCENDING') {
    return filters.every(field => hasSingleFieldIndex(collection, field));
  }
  const expectedFields = [
    ...filters.map(fieldPath => ({fieldPath, order: 'ASCENDING'})),
    ...sortFields.map(fieldPath => ({fieldPath, order: direction})),
  ];
  return indexes.some(
    index =>
      index.collectionGroup === collection &&
      JSON.stringify(index.fields) === JSON.stringify(expectedFields),
  );
}

it('lists every query of the source in QUERIES_BY_FILE', () => {
  const clausesByFile = SOURCE_DIRECTORIES.flatMap(directory =>
    readdirSync(path.join(ROOT_DIRECTORY, directory), {recursive: true, encoding: 'utf8'}).map(
      fileName => `${directory}/${fileName.replaceAll(path.sep, '/')}`,
    ),
  )
    .filter(file => file.endsWith('.ts') && !file.endsWith('.test.ts'))
    .map(file => [file, findClauses(readFileSync(path.join(ROOT_DIRECTORY, file), 'utf8'))])
    .filter(([, clauses]) => clauses.length > 0);

  const expectedClausesByFile = Object.entries(QUERIES_BY_FILE).map(([file, shapes]) => [
    file,
    shapes.flatMap(listClauses),
  ]);
  expect(Object.fromEntries(clausesByFile)).toEqual(Object.fromEntries(expectedClausesByFile));
});

it.each(Object.entries(QUERIES_BY_FILE))('has an index for every query in %s', (_file, shapes) => {
  const unindexedCollections = shapes.flatMap(shape => {
    const directions = shape.order?.directions ?? ['ASCENDING'];
    return shape.collections.filter(collection =>
      directions.some(direction => !hasIndex(collection, shape, direction)),
    );
  });

  expect(unindexedCollections).toEqual([]);
});
