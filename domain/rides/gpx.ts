import type { LocationFix } from '@/domain/location-fix';

import { getRiddenLines } from './route';
import { analyzeTrack } from './statistics';
import type { Track } from './track';

export const GPX_MIME_TYPE = 'application/gpx+xml';

/** Characters that XML 1.0 cannot hold, even as a reference. */
const NON_XML_PATTERN = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

/** Returns a GPX 1.1 document of the samples that count as riding. */
export function formatGpx(track: Track, labels: { name: string; notes: string | null }): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Concho" xmlns="http://www.topografix.com/GPX/1/1">',
    `  <metadata><time>${new Date(track.startedAt).toISOString()}</time></metadata>`,
    '  <trk>',
    `    <name>${escapeXml(labels.name)}</name>`,
    ...(labels.notes ? [`    <desc>${escapeXml(labels.notes)}</desc>`] : []),
    '    <type>horseback_riding</type>',
    ...getRiddenLines(track, analyzeTrack(track)).map(formatSegment),
    '  </trk>',
    '</gpx>',
    '',
  ].join('\n');
}

function formatSegment(samples: readonly LocationFix[]): string {
  const points = samples.map(({ latitude, longitude, timestampMs }) => {
    const time = new Date(timestampMs).toISOString();
    return `      <trkpt lat="${latitude}" lon="${longitude}"><time>${time}</time></trkpt>`;
  });
  return ['    <trkseg>', ...points, '    </trkseg>'].join('\n');
}

function escapeXml(text: string): string {
  return text
    .replace(NON_XML_PATTERN, '')
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;');
}
