import type {CompanyMember} from '@pitchfolio/domain';
import type {ReactElement} from 'react';
import {coWorkerStrings} from '../../constants/strings/company';
import {useCompany} from '../../hooks/company/useCompany';
import {useAddCoWorkerContact} from '../../hooks/company/useCompanyMutations';
import {useProfile} from '../../hooks/useProfile';
import {MemberListSheet} from './MemberListSheet';

interface CoWorkerPickerSheetProps {
  isVisible: boolean;
  /** Called after `onClose`, with the user's own contact for the co-worker. */
  onSelect(contactId: string): void;
  onClose(): void;
}

export function CoWorkerPickerSheet({
  isVisible,
  onSelect,
  onClose,
}: CoWorkerPickerSheetProps): ReactElement {
  const profile = useProfile();
  const coWorkers = useCompany()?.members.filter(member => member.id !== profile.id) ?? [];
  const addContact = useAddCoWorkerContact();

  function handleSelect(member: CompanyMember): void {
    addContact.mutate(member, {
      onSuccess(contact) {
        onClose();
        onSelect(contact.id);
      },
    });
  }

  return (
    <MemberListSheet
      isVisible={isVisible}
      title={coWorkerStrings.title}
      subtitle={coWorkerStrings.subtitle}
      members={coWorkers}
      onSelect={handleSelect}
      onClose={onClose}
    />
  );
}
