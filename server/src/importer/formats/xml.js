import { SaxesParser } from 'saxes';
import { OperatorError } from '../../errors.js';
import { checkRemark, damaged, notMapData, truncated } from './faults.js';
import { textOf } from './text.js';

const ELEMENTS = new Set(['node', 'way', 'relation']);

const positionOf = ({ lat, lon }) => (lat && lon ? { lat: Number(lat), lon: Number(lon) } : null);

const boundsOf = (attributes) =>
  Object.fromEntries(Object.entries(attributes).map(([side, value]) => [side, Number(value)]));

function checkRoot(name) {
  if (name === 'osmChange') throw new OperatorError('it is a change file. Give the whole extract.');
  if (name !== 'osm') throw notMapData(`it is XML that starts with <${name}>`);
}

function addChild(element, name, attributes) {
  if (name === 'tag') {
    if (attributes.k && attributes.v) (element.tags ??= {})[attributes.k] = attributes.v;
  } else if (name === 'member') {
    const { type, ref, role } = attributes;
    (element.members ??= []).push({ type, ref: Number(ref), role, ...positionOf(attributes) });
  } else if (name === 'nd') {
    // Overpass's `out geom` puts positions on a way's <nd>s, and nests more of them in a relation's members.
    const owner = element.members?.at(-1) ?? element;
    if (attributes.ref) (owner.nodes ??= []).push(Number(attributes.ref));
    (owner.geometry ??= []).push(positionOf(attributes));
  } else if (name === 'center') {
    element.center = positionOf(attributes);
  } else if (name === 'bounds') {
    element.bounds = boundsOf(attributes);
  }
}

export async function readXml(path, { onElement, onBytes }) {
  const parser = new SaxesParser();
  let depth = 0;
  let element = null;

  parser.on('opentag', ({ name, attributes }) => {
    if (depth++ === 0) checkRoot(name);
    else if (element) addChild(element, name, attributes);
    else if (ELEMENTS.has(name)) element = { type: name, id: Number(attributes.id), ...positionOf(attributes) };
    else if (name === 'bounds') onElement({ ...boundsOf(attributes), type: name });
    else if (name === 'remark') parser.on('text', checkRemark);
  });
  parser.on('closetag', ({ name, attributes }) => {
    depth--;
    if (name === 'remark') parser.off('text');
    if (name !== element?.type) return;
    // An editor's file keeps what was deleted in it.
    if (attributes.action !== 'delete' && attributes.visible !== 'false') onElement(element);
    element = null;
  });
  parser.on('error', ({ message }) => {
    throw damaged(`line ${message.replace(/\.$/, '')}`);
  });

  let begun = false;
  for await (const text of textOf(path, onBytes)) {
    // XML allows nothing before its declaration, but a blank line there does no harm.
    parser.write(begun ? text : text.trimStart());
    begun = true;
  }
  parser.on('error', () => {
    throw truncated();
  });
  parser.close();
}
