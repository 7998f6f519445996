/** A login together with the member record that it is linked to. */
export interface Account {
  uid: string;
  memberId: string;
}

/** Returns the storage scope that holds everything the phone keeps for `account`. */
export function getAccountScopeName({ uid, memberId }: Account): string {
  return `accounts/${uid}/${memberId}`;
}
