export { claimMembership } from './claim-membership';
export { deleteAccount } from './delete-account';
export { deleteRide } from './delete-ride';
export { indexDocument } from './index-document';
export { submitEntry } from './submit-entry';
export { syncRide } from './sync-ride';
export { updateStarterCounts } from './update-starter-counts';
export { withdrawEntry } from './withdraw-entry';
