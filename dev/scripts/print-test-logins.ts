import { TEST_LOGINS, TEST_PASSWORD, UNCLAIMED_MEMBERS } from '@/dev/test-logins';

export function printTestLogins(): void {
  console.log(`\nTest logins, all with the password ${TEST_PASSWORD}`);
  for (const { email, description } of Object.values(TEST_LOGINS)) {
    console.log(`  ${email.padEnd(30)}${description}`);
  }
  console.log('\nMemberships that a new account can claim');
  for (const { name, memberNo, birthDate } of UNCLAIMED_MEMBERS) {
    console.log(`  ${name.padEnd(30)}No. ${memberNo}, born ${birthDate}`);
  }
}
