import { findExportViolations, type ExportContents } from '@/dev/scripts/export-rules';

const VALID_EXPORT: ExportContents = {
  modulePaths: ['/index.tsx', '/node_modules/expo/dev/index.js', '/device.ts'],
  fontNames: ['Ionicons', 'MaterialCommunityIcons'],
  bytecodeFiles: [{ platform: 'ios', sizeBytes: 7_500_000 }],
};

it('accepts an export at the size limit', () => {
  expect(findExportViolations(VALID_EXPORT)).toEqual([]);
});

it.each(['/dev/test-logins.ts', '/e2e/fixtures.ts'])('rejects the module %s', (modulePath) => {
  expect(findExportViolations({ ...VALID_EXPORT, modulePaths: [modulePath] })).toEqual([
    `The export contains the development module ${modulePath}.`,
  ]);
});

it('rejects a third font', () => {
  expect(findExportViolations({ ...VALID_EXPORT, fontNames: ['FontAwesome'] })).toEqual([
    'The export contains the font FontAwesome. Allowed: Ionicons, MaterialCommunityIcons.',
  ]);
});

it('rejects bytecode above the size limit', () => {
  const bytecodeFiles = [{ platform: 'android', sizeBytes: 7_500_001 }];
  expect(findExportViolations({ ...VALID_EXPORT, bytecodeFiles })).toEqual([
    'The android bytecode has 7500001 bytes. The limit is 7500000.',
  ]);
});
