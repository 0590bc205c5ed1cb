import type {User} from '../model';

/** Returns the lines that end every email sent in the seller's name. */
export function buildSignature(seller: User): string {
  return [
    seller.name,
    [seller.title, seller.org].filter(Boolean).join(', '),
    seller.phones[0],
    seller.emails[0] ?? seller.email,
    seller.website,
  ]
    .filter(Boolean)
    .join('\n');
}
