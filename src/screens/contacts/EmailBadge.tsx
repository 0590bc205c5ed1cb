import type {RankedEmail} from '@pitchfolio/domain';
import type {ReactElement} from 'react';
import {Badge} from '../../components';
import {cardStrings} from '../../constants/strings/contacts';

export function EmailBadge({email}: {email: RankedEmail}): ReactElement | null {
  if (!email.isValid) {
    return <Badge tone="warning" label={cardStrings.invalidEmail} />;
  }
  if (email.bounced) {
    return <Badge tone="danger" label={cardStrings.bounced} />;
  }
  return email.isBest ? <Badge tone="success" label={cardStrings.best} /> : null;
}
