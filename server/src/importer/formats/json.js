import { JSONParser, TokenParserError, TokenType, TokenizerError } from '@streamparser/json';
import { OperatorError } from '../../errors.js';
import { checkRemark, damaged, notMapData, truncated } from './faults.js';
import { textOf } from './text.js';

const LISTS = ['elements', 'features'];
const FEATURE_PARTS = ['type', 'id', 'properties', 'geometry'];
const NESTING = {
  [TokenType.LEFT_BRACE]: 1,
  [TokenType.LEFT_BRACKET]: 1,
  [TokenType.RIGHT_BRACE]: -1,
  [TokenType.RIGHT_BRACKET]: -1,
};

function checkCrs(crs) {
  const name = crs?.properties?.name;
  if (typeof name === 'string' && !/CRS:?84|4326/i.test(name)) {
    throw new OperatorError(`its coordinates are in ${name}. Export it as longitude and latitude (EPSG:4326).`);
  }
}

/** Reads Overpass JSON, and GeoJSON as a collection, as one feature, or as one feature a line. */
export async function readJson(path, { onElement, onBytes }) {
  const parser = new JSONParser({
    paths: [...LISTS.map((list) => `$.${list}.*`), ...[...FEATURE_PARTS, 'remark', 'crs'].map((key) => `$.${key}`)],
    keepStack: false,
    separator: '',
  });
  let depth = 0;
  let isMapData = false;
  let root = {};
  let position = 0;

  parser.onValue = ({ value, key, stack }) => {
    if (stack.length > 1) {
      const isObject = value !== null && typeof value === 'object';
      if (isObject) onElement(stack[1].key === 'features' ? { ...value, type: 'Feature' } : value);
    } else if (key === 'remark') checkRemark(JSON.stringify(value));
    else if (key === 'crs') checkCrs(value);
    else root[key] = value;
  };
  parser.onToken = ({ token, value, offset }) => {
    position = offset;
    depth += NESTING[token] ?? 0;
    if (depth === 1 && LISTS.includes(value)) isMapData = true;
    if (depth > 0) return;
    if (root.type === 'Feature') {
      isMapData = true;
      onElement(root);
    }
    root = {};
  };
  parser.onError = (error) => {
    if (!(error instanceof TokenizerError || error instanceof TokenParserError)) throw error;
    throw damaged(`its JSON is not valid near byte ${position}: ${error.message.split(/ in state| at chunk/)[0]}`);
  };

  // osmium starts each line of a sequence with a record separator.
  for await (const text of textOf(path, onBytes)) parser.write(text.replaceAll('\x1e', ' '));
  if (depth > 0) throw truncated();
  if (!isMapData) throw notMapData('it is JSON with neither "elements" nor "features"');
}
