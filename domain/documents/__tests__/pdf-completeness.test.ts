import { isCompletePdf } from '../pdf-completeness';

const BODY = '%PDF-1.7\n1 0 obj\n<<>>\nendobj\n';
const TRAILER = 'startxref\n30\n%%EOF';

function checkFile(content: string): boolean {
  return isCompletePdf(Buffer.from(content), Buffer.from(content));
}

it.each([
  ['a complete file', BODY + TRAILER],
  ['padding after the trailer', `${BODY}${TRAILER}\r\n\0\0`],
  ['a byte order mark', `\ufeff${BODY}${TRAILER}`],
  ['a complete incremental update', `${BODY}${TRAILER}\n2 0 obj\n<<>>\nendobj\n${TRAILER}`],
])('accepts %s', (_description, content) => {
  expect(checkFile(content)).toBe(true);
});

it.each([
  ['an HTML page', '<html>Log in to the showground Wi-Fi</html>'],
  ['a file without a header', TRAILER],
  ['a truncated file', BODY],
  ['the start of a linearized file', `${BODY}startxref\n0\n%%EOF`],
  ['a truncated incremental update', `${BODY}${TRAILER}\n2 0 obj\n<<`],
])('refuses %s', (_description, content) => {
  expect(checkFile(content)).toBe(false);
});
