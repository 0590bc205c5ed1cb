import {
  type Contact,
  formatDetailLabel,
  formatPhoneNumber,
  getDisplayName,
  getFullName,
} from '@pitchfolio/domain';
import type {ReactElement} from 'react';
import {Banner, Card, Row, type IconName} from '../../components';
import {contactFormStrings, interactionStrings} from '../../constants/strings/contacts';
import {useMemberName} from '../../hooks/company/useCompany';
import {useRegionCode} from '../../hooks/useProfile';

interface Detail {
  icon: IconName;
  label: string;
  value: string | null;
}

/** The read-only details of a contact that another member owns. */
export function CompanyContactDetails({contact}: {contact: Contact}): ReactElement {
  const ownerName = useMemberName(contact.ownerId);
  const regionCode = useRegionCode();
  const allDetails: Detail[] = [
    {icon: 'account-outline', label: contactFormStrings.name, value: getFullName(contact)},
    {icon: 'briefcase-outline', label: contactFormStrings.jobTitle, value: contact.title},
    {icon: 'office-building-outline', label: contactFormStrings.org, value: contact.org},
    {icon: 'domain', label: contactFormStrings.industry, value: contact.industry},
    ...contact.phones.map((phone): Detail => ({
      icon: 'phone-outline',
      label: formatDetailLabel(phone.label),
      value: formatPhoneNumber(phone, regionCode),
    })),
    ...contact.emails.map((email): Detail => ({
      icon: 'email-outline',
      label: formatDetailLabel(email.label),
      value: email.address,
    })),
  ];
  const details = allDetails.filter(detail => detail.value);

  return (
    <>
      <Banner icon="lock-outline" message={contactFormStrings.formatReadOnlyMessage(ownerName)} />
      {contact.isOptedOut && (
        <Banner
          tone="warning"
          icon="cancel"
          message={interactionStrings.formatOptedOutMessage(getDisplayName(contact))}
        />
      )}
      <Card isPadded={false}>
        {details.map(({icon, label, value}, index) => (
          <Row
            key={index}
            icon={icon}
            title={value ?? ''}
            subtitle={label}
            numberOfLines={0}
            hasDivider={index < details.length - 1}
          />
        ))}
      </Card>
    </>
  );
}
