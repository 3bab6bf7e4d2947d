import { kmlWithFolders, type Folder, type Root } from '@tmcw/togeojson';
import { DOMParser } from '@xmldom/xmldom';
import { omitBy } from 'es-toolkit/object';
import type { Geometry } from 'geojson';
import type { SourceFeature } from '../../assets/convertFeatures.ts';
import { decodeText } from './decodeText.ts';

const STYLE_PROPERTY_PATTERN = /^(styleUrl|visibility|open|(stroke|fill|icon)(-.+)?|label-.+)$/;

/** KML has one MultiGeometry element, where GeoJSON has a type for each kind of member. */
function mergeGeometries(geometry: Geometry | null): Geometry | null {
  if (geometry?.type !== 'GeometryCollection') return geometry;

  const { geometries } = geometry;
  if (geometries.every((member) => member.type === 'Polygon'))
    return { type: 'MultiPolygon', coordinates: geometries.map((member) => member.coordinates) };
  if (geometries.every((member) => member.type === 'LineString'))
    return { type: 'MultiLineString', coordinates: geometries.map((member) => member.coordinates) };
  return geometry;
}

/** An object value is the HTML of a balloon. */
function isPresentationProperty(value: unknown, key: string | number): boolean {
  return typeof value === 'object' || STYLE_PROPERTY_PATTERN.test(String(key));
}

function listFeatures(parent: Root | Folder): SourceFeature[] {
  const layer = parent.type === 'folder' ? (parent.meta.name ?? null) : null;
  return parent.children.flatMap((child) => {
    if (child.type === 'folder') return listFeatures(child);
    return {
      id: child.id,
      properties: { layer, ...omitBy(child.properties ?? {}, isPresentationProperty) },
      geometry: mergeGeometries(child.geometry),
    };
  });
}

/** A placemark's folder names its layer, unless its own data does. */
export function readKml(bytes: Buffer): SourceFeature[] {
  const document = new DOMParser().parseFromString(decodeText(bytes).trim(), 'text/xml');
  return listFeatures(kmlWithFolders(document));
}
