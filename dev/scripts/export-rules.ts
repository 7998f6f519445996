const MAX_BYTECODE_BYTES = 7_500_000;
const ALLOWED_FONTS = ['Ionicons', 'MaterialCommunityIcons'];

export interface ExportContents {
  /** Paths from the repository's root, as the source maps list them. */
  modulePaths: string[];
  fontNames: string[];
  bytecodeFiles: { platform: string; sizeBytes: number }[];
}

/** Returns one message for each thing that the production export must not contain. */
export function findExportViolations({
  modulePaths,
  fontNames,
  bytecodeFiles,
}: ExportContents): string[] {
  const violations = [
    ...modulePaths
      .filter((modulePath) => /^\/?(dev|e2e)\//.test(modulePath))
      .map((modulePath) => `The export contains the development module ${modulePath}.`),
    ...fontNames
      .filter((fontName) => !ALLOWED_FONTS.includes(fontName))
      .map(
        (fontName) =>
          `The export contains the font ${fontName}. Allowed: ${ALLOWED_FONTS.join(', ')}.`,
      ),
    ...bytecodeFiles
      .filter(({ sizeBytes }) => sizeBytes > MAX_BYTECODE_BYTES)
      .map(
        ({ platform, sizeBytes }) =>
          `The ${platform} bytecode has ${sizeBytes} bytes. The limit is ${MAX_BYTECODE_BYTES}.`,
      ),
  ];
  return [...new Set(violations)];
}
