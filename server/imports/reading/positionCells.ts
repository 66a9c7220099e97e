import { readPosition, splitPosition, type Position } from '@lagan/domain/positions';
import { unreadable, type Reading } from '@lagan/domain/reading';
import { excerptOf } from '@lagan/domain/text';

// Well-known text, which map programs write, puts the longitude first.
const point = /^POINT ?Z? ?\( ?(?<lon>[^\s)]+) (?<lat>[^\s)]+)( [^\s)]+)? ?\)$/i;
const otherShape = /^(multi|linestring|polygon|geometrycollection)/i;

function withLatitudeFirst(cell: string): string {
  return excerptOf(cell).replace(point, '$<lat>;$<lon>');
}

export function readPositionCell(cell: string): Reading<Position> {
  return otherShape.test(cell)
    ? unreadable("Only a single point can be a wreck's position.")
    : readPosition(withLatitudeFirst(cell));
}

export function splitPositionCell(cell: string): string[] {
  return splitPosition(withLatitudeFirst(cell)) ?? [];
}

export function looksLikePosition(cell: string): boolean {
  return readPositionCell(cell).ok;
}
