import {type CompanyMember, getMemberName} from '@pitchfolio/domain';
import type {ReactElement} from 'react';
import {Avatar, Row} from '../../components';
import {memberStrings, ROLE_LABELS} from '../../constants/strings/company';
import {useProfile} from '../../hooks/useProfile';
import {RoleBadge} from './RoleBadge';

interface MemberRowProps {
  member: CompanyMember;
  onPress?(member: CompanyMember): void;
}

export function MemberRow({member, onPress}: MemberRowProps): ReactElement {
  const name = getMemberName(member);
  const title = member.id === useProfile().id ? memberStrings.formatSelfName(name) : name;
  return (
    <Row
      title={title}
      subtitle={name === member.email ? undefined : member.email}
      accessibilityLabel={`${title}, ${ROLE_LABELS[member.role]}`}
      leading={<Avatar name={name} size={36} />}
      trailing={<RoleBadge role={member.role} />}
      hasChevron={Boolean(onPress)}
      onPress={onPress && (() => onPress(member))}
    />
  );
}
