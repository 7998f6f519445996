/** A POST to this path of the document server publishes a newer rulebook. */
export const PUBLISH_RULEBOOK_PATH = '/rulebook/revisions';
