import { OperatorError } from '../../errors.js';

/** What the operator reads. `cause` is the message of a reader's OperatorError, such as those below. */
export const cannotImport = (name, cause) => new OperatorError(`Cannot import ${name}: ${cause} Nothing was changed.`);

export const notMapData = (what) =>
  new OperatorError(`${what}, not map data. Give an OpenStreetMap file: .osm.pbf, OSM XML, Overpass JSON or GeoJSON.`);

export const truncated = () => new OperatorError('it is truncated: it ends in the middle. Download it again.');

export const damaged = (detail) => new OperatorError(`it is damaged (${detail}).`);

/** Overpass answers a query that ran out of time or memory with a well-formed file that has only part of the result. */
export function checkRemark(remark) {
  if (/runtime error/.test(remark)) {
    throw new OperatorError(`it is incomplete, because Overpass gave up: ${remark.trim()} Run the query again.`);
  }
}
