import type {Contact} from '@pitchfolio/domain';
import type {ReactElement} from 'react';
import {SwitchRow} from '../../components';
import {assignmentStrings, companyStrings} from '../../constants/strings/company';
import {useAssigningListNames, useSetContactAssignment} from '../../hooks/company/useAssignment';
import {useCompany} from '../../hooks/company/useCompany';
import {showToast} from '../../store/toasts';

/** Assigns one of the user's own contacts to their company, or withdraws it, at once. */
export function ContactAssignmentSwitch({contact}: {contact: Contact}): ReactElement {
  const company = useCompany();
  const {data: listNames = []} = useAssigningListNames(contact.id);
  const assignment = useSetContactAssignment(contact.id);
  const isAssignedByList = listNames.length > 0;
  const description = isAssignedByList
    ? assignmentStrings.formatAssignedByLists(listNames)
    : assignmentStrings.contactDescription;

  function handleChange(isAssigned: boolean): void {
    if (isAssignedByList) {
      showToast({tone: 'info', message: assignmentStrings.removeFromListsFirst});
    } else {
      assignment.mutate(isAssigned);
    }
  }

  return (
    <SwitchRow
      icon="office-building-outline"
      label={assignmentStrings.formatLabel(company?.name ?? companyStrings.unknownName)}
      description={company ? description : assignmentStrings.noCompany}
      value={contact.companyId === company?.id}
      onValueChange={handleChange}
    />
  );
}
