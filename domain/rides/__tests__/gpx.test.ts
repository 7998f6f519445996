import { PathBuilder } from '@/dev/rides/path-builder';
import { formatGpx } from '@/domain/rides/gpx';
import { buildContinuousTrack } from '@/domain/rides/track';

const track = buildContinuousTrack(new PathBuilder().move(5, 2).fixes);

it('writes a GPX 1.1 document', () => {
  expect(formatGpx(track, { name: 'Dakota', notes: 'Calm 🐴' }))
    .toBe(`<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Concho" xmlns="http://www.topografix.com/GPX/1/1">
  <metadata><time>2026-06-06T08:00:00.000Z</time></metadata>
  <trk>
    <name>Dakota</name>
    <desc>Calm 🐴</desc>
    <type>horseback_riding</type>
    <trkseg>
      <trkpt lat="51" lon="7"><time>2026-06-06T08:00:00.000Z</time></trkpt>
      <trkpt lat="51.00009" lon="7"><time>2026-06-06T08:00:05.000Z</time></trkpt>
    </trkseg>
  </trk>
</gpx>
`);
});

it('escapes markup in the name', () => {
  expect(formatGpx(track, { name: 'Tom & <Jerry>', notes: null })).toContain(
    '<name>Tom &amp; &lt;Jerry&gt;</name>',
  );
});

it('removes characters that XML cannot hold', () => {
  expect(formatGpx(track, { name: 'Da\u0000ko\ud83dta', notes: null })).toContain(
    '<name>Dakota</name>',
  );
});
