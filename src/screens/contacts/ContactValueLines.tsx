import {type ContactPhone, formatPhoneNumber, type RankedEmail} from '@pitchfolio/domain';
import type {ReactElement} from 'react';
import {Badge} from '../../components';
import {cardStrings} from '../../constants/strings/contacts';
import {useRegionCode} from '../../hooks/useProfile';
import {DetailLine} from './DetailLine';
import {EmailBadge} from './EmailBadge';

interface ContactValueLinesProps {
  phones: ContactPhone[];
  emails: RankedEmail[];
}

/** The phone and email lines of a business card. An invalid or bounced value has a badge. */
export function ContactValueLines({phones, emails}: ContactValueLinesProps): ReactElement {
  const regionCode = useRegionCode();
  return (
    <>
      {phones.map((phone, index) => (
        <DetailLine key={index} icon="phone-outline" text={formatPhoneNumber(phone, regionCode)}>
          {!phone.e164 && <Badge tone="warning" label={cardStrings.invalidPhone} />}
        </DetailLine>
      ))}
      {emails.map((email, index) => (
        <DetailLine key={index} icon="email-outline" text={email.address}>
          {!email.isBest && <EmailBadge email={email} />}
        </DetailLine>
      ))}
    </>
  );
}
