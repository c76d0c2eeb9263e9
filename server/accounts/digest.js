import { hash } from 'node:crypto';

/** What the database keeps in place of a token, or of the email and address that a limit counts by. */
export const digest = text => hash('sha256', text, 'base64url');
