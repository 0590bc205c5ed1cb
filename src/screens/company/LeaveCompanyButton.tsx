import {type CompanyMember, getMemberName, isOnlyAdmin} from '@pitchfolio/domain';
import {type ReactElement, useState} from 'react';
import {Button} from '../../components';
import {leaveStrings} from '../../constants/strings/company';
import type {CompanySummary} from '../../hooks/company/useCompany';
import {useLeaveCompany} from '../../hooks/company/useCompanyMutations';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useProfile} from '../../hooks/useProfile';
import {requestConfirmation} from '../../store/confirmations';
import {MemberListSheet} from './MemberListSheet';

function describeDeparture(company: CompanySummary, successor: CompanyMember | null): string {
  if (company.members.length === 1) {
    return leaveStrings.onlyMemberMessage;
  }
  if (successor) {
    return `${leaveStrings.formatSuccessorNote(getMemberName(successor))} ${leaveStrings.message}`;
  }
  return company.role === 'admin'
    ? `${leaveStrings.adminNote} ${leaveStrings.message}`
    : leaveStrings.message;
}

/** Leaves the company after a confirmation. Its last admin first chooses a successor. */
export function LeaveCompanyButton({company}: {company: CompanySummary}): ReactElement {
  const profile = useProfile();
  const isOnline = useIsOnline();
  const leaveMutation = useLeaveCompany(company.name);
  const [isHandOverVisible, setIsHandOverVisible] = useState(false);
  const otherMembers = company.members.filter(member => member.id !== profile.id);
  const isHandOverRequired = otherMembers.length > 0 && isOnlyAdmin(company.members, profile.id);

  async function handleLeave(successor: CompanyMember | null): Promise<void> {
    setIsHandOverVisible(false);
    const isConfirmed = await requestConfirmation({
      title: leaveStrings.formatTitle(company.name),
      message: describeDeparture(company, successor),
      confirmLabel: leaveStrings.confirm,
      isDestructive: true,
    });
    if (isConfirmed) {
      leaveMutation.mutate(successor?.id ?? null);
    }
  }

  return (
    <>
      <Button
        variant="danger"
        icon="exit-to-app"
        label={leaveStrings.leave}
        isBusy={leaveMutation.isPending}
        isDisabled={!isOnline}
        onPress={() => (isHandOverRequired ? setIsHandOverVisible(true) : handleLeave(null))}
      />
      <MemberListSheet
        isVisible={isHandOverVisible}
        title={leaveStrings.handOverTitle}
        subtitle={leaveStrings.handOverMessage}
        members={otherMembers}
        onSelect={handleLeave}
        onClose={() => setIsHandOverVisible(false)}
      />
    </>
  );
}
