import type { ImportPreview } from '@lagan/domain/imports';
import { formatNumber } from '@lagan/domain/numbers';
import type { Match } from './planImport';
import type { ReadRegister, RegisterRow } from './readRegister';

const SAMPLE_SIZE = 50;

/** Taken from the whole length of the file, which is often sorted by place. */
function sampleOf(positioned: RegisterRow[]): ImportPreview['sample'] {
  const stride = Math.ceil(positioned.length / SAMPLE_SIZE);
  return positioned
    .filter((_, index) => index % stride === 0)
    .flatMap(({ content: { title, lat, lon } }) =>
      lat === null || lon === null ? [] : { title, position: { lat, lon } },
    );
}

function withdrawalWarnings(matches: Match[]): string[] {
  const count = matches.filter(match => match.isWithdrawn).length;
  const warning = `Wrecks that a curator unpublished by hand: ${formatNumber(count)}. Publishing this import leaves them as drafts.`;
  return count > 0 ? [warning] : [];
}

export function previewOf(
  { rows, problems, warnings }: ReadRegister,
  matches: Match[],
): ImportPreview {
  const positioned = rows.filter(row => row.content.lat !== null);
  return {
    counts: {
      wrecks: rows.length,
      positioned: positioned.length,
      protected: rows.filter(row => row.content.isProtected).length,
      updated: matches.length,
      problems: problems.length,
    },
    warnings: [...warnings, ...withdrawalWarnings(matches)],
    sample: sampleOf(positioned),
  };
}
