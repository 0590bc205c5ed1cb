import type {Contact} from '@pitchfolio/domain';
import type {ReactElement} from 'react';
import {SwitchRow} from '../../components';
import {assignmentStrings, companyStrings} from '../../constants/strings/company';
import {useAssigningListNames, useSetContactAssignment} from '../../hooks/company/useAssignment';
import {useCompany} from '../../hooks/company/useCompany';

/** Assigns one of the user's own contacts to their company, or withdraws it, at once. */
export function ContactAssignmentSwitch({contact}: {contact: Contact}): ReactElement {
  const company = useCompany();
  const {data: listNames = []} = useAssigningListNames(contact.id);
  const assignment = useSetContactAssignment(contact.id);
  const isAssignedByList = listNames.length > 0;
  const description = isAssignedByList
    ? assignmentStrings.formatAssignedByLists(listNames)
    : assignmentStrings.contactDescription;

  return (
    <SwitchRow
      icon="office-building-outline"
      label={assignmentStrings.formatLabel(company?.name ?? companyStrings.unknownName)}
      description={company ? description : assignmentStrings.noCompany}
      value={contact.companyId === company?.id}
      isDisabled={!company || isAssignedByList}
      onValueChange={assignment.mutate}
    />
  );
}
