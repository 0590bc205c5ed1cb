export {changeMemberRole} from './changeMemberRole';
export {copyMemberName} from './copyMemberName';
export {createCompany} from './createCompany';
export {finishDeparture} from './finishDeparture';
export {joinCompany} from './joinCompany';
export {leaveCompany} from './leaveCompany';
export {removeMember} from './removeMember';
export {replaceInviteCode} from './replaceInviteCode';
