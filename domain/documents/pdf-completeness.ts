/** How many bytes from each end of a file `isCompletePdf` needs. Some tools pad the end. */
export const PDF_PROBE_BYTES = 65_536;

/** A linearized PDF also has a trailer near its start, which gives the offset 0. */
const TRAILER_PATTERN = /startxref\s+0*[1-9]\d*\s*%%EOF/;

/** Checks the header and the final trailer, which an error page or a truncated file lacks. */
export function isCompletePdf(headBytes: Uint8Array, tailBytes: Uint8Array): boolean {
  const tailParts = decodeLatin1(tailBytes).split(TRAILER_PATTERN);
  // An object after the last trailer belongs to an incremental update that was cut off.
  const endsWithTrailer = tailParts.length > 1 && !/\d obj/.test(tailParts.at(-1) ?? '');
  return /%PDF-\d/.test(decodeLatin1(headBytes)) && endsWithTrailer;
}

function decodeLatin1(bytes: Uint8Array): string {
  return Array.from(bytes, (byte) => String.fromCharCode(byte)).join('');
}
