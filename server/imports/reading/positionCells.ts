import type { Axis, Position } from '@lagan/domain/positions';
import { readCoordinate, readPosition, splitPosition } from '@lagan/domain/readPositions';
import { unreadable, type Reading } from '@lagan/domain/reading';
import { excerptOf } from '@lagan/domain/text';
import { soleWordAmong } from './headers';

// Well-known text, which map programs write, puts the longitude first.
const point = /^POINT ?Z? ?\( ?(?<lon>[^\s)]+) (?<lat>[^\s)]+)( [^\s)]+)? ?\)$/i;
const otherShape = /^(multi|linestring|polygon|geometrycollection)/i;
const hemisphereWords = { lat: ['n', 'north', 's', 'south'], lon: ['e', 'east', 'w', 'west'] };
// The S of `Latitude (D M S)` stands for seconds.
const formatHint = /\bm\W+s\b/i;

function withLatitudeFirst(cell: string): string {
  return excerptOf(cell).replace(point, '$<lat>;$<lon>');
}

function readPositionCell(cell: string): Reading<Position> {
  return otherShape.test(cell)
    ? unreadable("Only a single point can be a wreck's position.")
    : readPosition(withLatitudeFirst(cell));
}

export function splitPositionCell(cell: string): string[] {
  return splitPosition(withLatitudeFirst(cell)) ?? [];
}

/** Obeys a header such as `Position (lon, lat)`. */
export function positionReader(header: string): (cell: string) => Reading<Position> {
  const isLongitudeFirst = /\b(lon|lng).*\blat/i.test(header);
  return cell => {
    const pair = isLongitudeFirst && !point.test(cell) ? splitPosition(cell) : undefined;
    return readPositionCell(pair ? pair.toReversed().join(';') : cell);
  };
}

/** Under a header such as `Longitude (W)`, a bare number lies in that hemisphere. */
export function coordinateReader(axis: Axis, header: string): (cell: string) => Reading<number> {
  const hemisphere = soleWordAmong(hemisphereWords[axis], header.replace(formatHint, '')) ?? '';
  return cell => readCoordinate(/[a-z]/i.test(cell) ? cell : cell + hemisphere, axis);
}

export function looksLikePosition(cell: string): boolean {
  return readPositionCell(cell).ok;
}
