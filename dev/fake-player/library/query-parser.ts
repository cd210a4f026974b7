export interface QueryTerm {
  type: 'term';
  field: string;
  isNegated: boolean;
  /** Unescaped, with any wildcards still in it. */
  value: string;
}

export interface QueryGroup {
  type: 'and' | 'or';
  operands: QueryNode[];
  isBracketed?: boolean;
}

export type QueryNode = QueryTerm | QueryGroup;

export const MATCH_ALL: QueryNode = { type: 'and', operands: [] };
export const MATCH_NONE: QueryNode = { type: 'or', operands: [] };

/** The query is well-formed, but the player cannot evaluate it. */
export class InvalidQueryError extends Error {}

export class QuerySyntaxError extends InvalidQueryError {}

export type QueryOperators = Record<string, QueryGroup['type']>;

/** `text` is already percent-decoded, so a bare `+` arrives as a space. */
export function parseQuery(text: string, operators: QueryOperators): QueryNode {
  const termPattern = /'([a-z0-9.-]+)(!?):((?:\\'|[^'])*)'/iy;
  let offset = 0;

  const createError = (problem: string) => new QuerySyntaxError(`${problem} at offset ${offset}`);

  function parseOperand(): QueryNode {
    if (text[offset] === '(') {
      offset += 1;
      const group = parseGroup();
      if (text[offset] !== ')') throw createError('expected ")"');
      offset += 1;
      return { ...group, isBracketed: true };
    }
    termPattern.lastIndex = offset;
    const [, field, negation, value = ''] = termPattern.exec(text) ?? [];
    if (!field) throw createError('expected a quoted term');
    offset = termPattern.lastIndex;
    return { type: 'term', field, isNegated: negation === '!', value: value.replace(/\\'/g, "'") };
  }

  function parseGroup(): QueryGroup {
    const operands = [parseOperand()];
    const type = operators[text.charAt(offset)] ?? 'and';
    while (operators[text.charAt(offset)]) {
      if (operators[text.charAt(offset)] !== type) throw createError('unbracketed operator mix');
      offset += 1;
      operands.push(parseOperand());
    }
    return { type, operands };
  }

  const root = parseGroup();
  if (offset < text.length) throw createError('unexpected text');
  return root;
}

/** `node` and all its descendants. */
export function listNodes(node: QueryNode): QueryNode[] {
  return node.type === 'term' ? [node] : [node, ...node.operands.flatMap(listNodes)];
}

export function listTerms(node: QueryNode): QueryTerm[] {
  return listNodes(node).filter((candidate) => candidate.type === 'term');
}

/** The `text` of a `*text*` value, or null when the term asks for equality. */
export function getWildcardText({ value }: QueryTerm): string | null {
  return value.length > 2 && value.startsWith('*') && value.endsWith('*')
    ? value.slice(1, -1)
    : null;
}

export function isMediaKindTerm({ field }: QueryTerm): boolean {
  return /media-?kind$/.test(field);
}
