import { z } from 'zod';

import { claimResultSchema, type ClaimInput } from '@/domain/claim';
import { memberSchema, type Member } from '@/domain/member';

import type { BackendClient } from './backend-client';
import { toRemoteError } from './remote-error';

const linkSchema = z.object({ memberId: z.string() });

export function isPermissionDenied(error: unknown): boolean {
  return toRemoteError(error).code === 'permission-denied';
}

/** Returns `null` if `uid` has claimed no member, or if the office has unlinked it since. */
export async function fetchLinkedMemberId(
  backend: BackendClient,
  uid: string,
): Promise<string | null> {
  const link = await backend.getRecord(`accounts/${uid}`, linkSchema);
  if (!link) return null;
  try {
    await backend.getRecord(`members/${link.memberId}`, z.unknown());
    return link.memberId;
  } catch (error) {
    if (isPermissionDenied(error)) return null;
    throw error;
  }
}

export async function requestMembershipClaim(
  backend: BackendClient,
  claim: ClaimInput,
): Promise<string> {
  return (await backend.callFunction('claimMembership', claim, claimResultSchema)).memberId;
}

export async function fetchMember(backend: BackendClient, memberId: string): Promise<Member> {
  const member = await backend.getRecord(`members/${memberId}`, memberSchema);
  if (!member) throw new Error(`The record members/${memberId} is malformed.`);
  return member;
}
