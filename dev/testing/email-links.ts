import { z } from 'zod';

import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '@/dev/emulators';

const OUTBOX_URL = `http://${LOOPBACK_HOST}:${PORTS.auth}/emulator/v1/projects/${PROJECT_ID}/oobCodes`;

const outboxSchema = z.object({
  oobCodes: z.array(z.object({ email: z.string(), requestType: z.string(), oobLink: z.string() })),
});

/** Opens the link that the Auth emulator has "sent" to change the sign-in e-mail `currentEmail`. */
export async function openEmailChangeLink(currentEmail: string): Promise<void> {
  const { oobCodes } = outboxSchema.parse(await (await fetch(OUTBOX_URL)).json());
  const mail = oobCodes.find(
    ({ email, requestType }) => email === currentEmail && requestType === 'VERIFY_AND_CHANGE_EMAIL',
  );
  if (!mail) throw new Error(`The Auth emulator has no e-mail change link for ${currentEmail}.`);
  await fetch(mail.oobLink);
}
