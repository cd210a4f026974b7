import groupBy from 'lodash/groupBy';

import type { Profile } from '@dev/fake-player/profiles/profile';

import {
  getWildcardText,
  InvalidQueryError,
  isMediaKindTerm,
  listNodes,
  listTerms,
  parseQuery,
  type QueryNode,
  type QueryOperators,
  type QueryTerm,
} from './query-parser';

const STANDARD_OPERATORS: QueryOperators = { ' ': 'and', '+': 'and', ',': 'or' };
const RHYTHMBOX_OPERATORS: QueryOperators = { ...STANDARD_OPERATORS, '+': 'or' };

/** OwnTone translates a query to SQL in a buffer of this size, and drops a query that overflows. */
const OWNTONE_SQL_BUFFER_BYTES = 1024;

const OWNTONE_COLUMNS: Record<string, string> = {
  'dmap.itemname': 'title',
  'daap.songalbum': 'album',
  'daap.songalbumid': 'songalbumid',
  'daap.songartist': 'album_artist',
  'daap.songartistid': 'songartistid',
  'daap.songalbumartist': 'album_artist',
  'daap.songdatakind': 'data_kind',
  'daap.songcompilation': 'compilation',
  'daap.songgenre': 'genre',
  'daap.songcomposer': 'composer',
  'com.apple.itunes.mediakind': 'media_kind',
  'com.apple.itunes.extended-media-kind': 'media_kind',
};

const isNumericTerm = (term: QueryTerm) => /(id|kind|compilation)$/.test(term.field);

/** Only the length of the result matters. */
function toOwntoneSql(node: QueryNode): string {
  if (node.type !== 'term') {
    const sql = node.operands.map(toOwntoneSql).join(` ${node.type} `);
    return node.isBracketed ? `(${sql})` : sql;
  }
  const column = `f.${OWNTONE_COLUMNS[node.field] ?? 'id'}`;
  const literal = `'${node.value.replace(/'/g, "''")}'`;
  if (isMediaKindTerm(node) && node.value === '32') return '(1 = 0)';
  if (node.value === '') {
    return column.includes('album') ? '(1 = 1)' : `(${column} <> '' AND ${column} IS NOT NULL)`;
  }
  if (getWildcardText(node) === null) {
    return `${column} ${node.isNegated ? '<>' : '='} ${isNumericTerm(node) ? node.value : literal}`;
  }
  const pattern = literal.replace(/[%_]/g, '\\$&');
  return `${column} LIKE ${pattern}${pattern === literal ? '' : " ESCAPE '\\'"}`;
}

function validateTerm({ query }: Profile, term: QueryTerm) {
  if (!query.fields.includes(term.field)) {
    throw new InvalidQueryError(`unknown field ${term.field}`);
  }
  if (isNumericTerm(term) && !/^\d+$/.test(term.value)) {
    throw new InvalidQueryError(`${term.field} must be unsigned decimal, got "${term.value}"`);
  }
  const text = (query.hasWildcards ? getWildcardText(term) : null) ?? term.value;
  const reserved = query.reservedCharacters.find((character) => text.includes(character));
  if (reserved) throw new InvalidQueryError(`the value of ${term.field} contains "${reserved}"`);
}

function adaptToOwntone(root: QueryNode): QueryNode {
  if (listTerms(root).some(({ field, value }) => field === 'daap.songalbumid' && value === '0')) {
    throw new InvalidQueryError('album id 0 matches every track');
  }
  const sqlBytes = Buffer.byteLength(toOwntoneSql(root));
  if (sqlBytes < OWNTONE_SQL_BUFFER_BYTES) return root;
  throw new InvalidQueryError(`${sqlBytes} bytes of SQL overflow ${OWNTONE_SQL_BUFFER_BYTES}`);
}

/** Terms with the same criterion are alternatives. */
function getDacpNetCriterion(term: QueryTerm): string {
  if (getWildcardText(term) !== null) return 'search';
  return term.field === 'daap.songalbumartist' ? 'daap.songartist' : term.field;
}

/** dacp-net collects the terms and ignores the operators between them. */
function adaptToDacpNet(root: QueryNode): QueryNode {
  const hasLoneBracketedTerm = listNodes(root).some(
    (node) => node.type !== 'term' && node.isBracketed && listTerms(node).length === 1,
  );
  if (hasLoneBracketedTerm) throw new InvalidQueryError('a lone term is bracketed');

  const terms = listTerms(root).filter((term) => !term.isNegated && !term.value.includes(':'));
  const groups = groupBy(terms, getDacpNetCriterion);
  return {
    type: 'and',
    operands: Object.values(groups).map((operands) => ({ type: 'or', operands })),
  };
}

/** libdmapsharing takes only an "and" of "or" groups. An empty value swallows the next operand. */
function adaptToRhythmbox(node: QueryNode): QueryNode {
  if (node.type === 'term') return node;
  if (node.type === 'or' && node.operands.some((operand) => operand.type === 'and')) {
    throw new InvalidQueryError('an "and" group is nested in an "or" group');
  }
  const operands = node.operands.filter((_, index) => {
    const previous = node.operands[index - 1];
    return previous?.type !== 'term' || previous.value !== '';
  });
  return { ...node, operands: operands.map(adaptToRhythmbox) };
}

const ADAPTERS: Partial<Record<Profile['family'], (root: QueryNode) => QueryNode>> = {
  owntone: adaptToOwntone,
  dacpNet: adaptToDacpNet,
  rhythmbox: adaptToRhythmbox,
};

/** Returns the query as the player understands it, or throws an `InvalidQueryError`. */
export function interpretQuery(profile: Profile, text: string): QueryNode {
  const operators = profile.family === 'rhythmbox' ? RHYTHMBOX_OPERATORS : STANDARD_OPERATORS;
  const root = parseQuery(text, operators);
  const terms = listTerms(root);
  if (terms.length > profile.query.maxTermCount) {
    throw new InvalidQueryError(`${terms.length} terms exceed ${profile.query.maxTermCount}`);
  }
  for (const term of terms) validateTerm(profile, term);
  return ADAPTERS[profile.family]?.(root) ?? root;
}
