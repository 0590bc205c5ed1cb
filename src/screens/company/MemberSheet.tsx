import {type CompanyMember, getMemberName, type Role, roleSchema} from '@pitchfolio/domain';
import {type ReactElement, useState} from 'react';
import {StyleSheet} from 'react-native';
import {Banner, Button, ButtonRow, CheckMark, Row, Sheet} from '../../components';
import {
  companyStrings,
  memberStrings,
  ROLE_DESCRIPTIONS,
  ROLE_LABELS,
} from '../../constants/strings/company';
import {type IconName, spacing} from '../../constants/theme';
import {useChangeMemberRole, useRemoveMember} from '../../hooks/company/useCompanyMutations';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useProfile} from '../../hooks/useProfile';
import {requestConfirmation} from '../../store/confirmations';

const ROLE_ICONS: Record<Role, IconName> = {
  admin: 'shield-account-outline',
  employee: 'badge-account-outline',
  partner: 'handshake-outline',
};

interface MemberSheetProps {
  member: CompanyMember;
  isOnlyAdmin: boolean;
  onClose(): void;
}

/** Lets an admin change the role of `member` or remove them. */
export function MemberSheet({member, isOnlyAdmin, onClose}: MemberSheetProps): ReactElement {
  const isOnline = useIsOnline();
  const isSelf = member.id === useProfile().id;
  const [role, setRole] = useState(member.role);
  const roleChange = useChangeMemberRole(member);
  const removal = useRemoveMember(member);
  const name = getMemberName(member);
  const isLocked = isOnlyAdmin || !isOnline;

  async function handleSave(): Promise<void> {
    const demotionConfirmation = {
      title: isSelf ? memberStrings.demoteSelfTitle : memberStrings.formatDemoteTitle(name, role),
      message: isSelf ? memberStrings.demoteSelfMessage : memberStrings.demoteMessage,
      confirmLabel: memberStrings.demoteConfirm,
    };
    if (member.role !== 'admin' || (await requestConfirmation(demotionConfirmation))) {
      roleChange.mutate(role, {onSuccess: onClose});
    }
  }

  async function handleRemove(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: memberStrings.formatRemoveTitle(name),
      message: memberStrings.removeMessage,
      confirmLabel: memberStrings.remove,
      isDestructive: true,
    });
    if (isConfirmed) {
      removal.mutate(undefined, {onSuccess: onClose});
    }
  }

  return (
    <Sheet
      isVisible
      title={name}
      subtitle={member.email}
      isPadded={false}
      onClose={onClose}
      footer={
        <ButtonRow>
          {!isSelf && (
            <Button
              variant="danger"
              label={memberStrings.remove}
              accessibilityLabel={memberStrings.removeLabel}
              isBusy={removal.isPending}
              isDisabled={isLocked || roleChange.isPending}
              onPress={handleRemove}
            />
          )}
          <Button
            label={memberStrings.save}
            isBusy={roleChange.isPending}
            isDisabled={isLocked || role === member.role || removal.isPending}
            onPress={handleSave}
          />
        </ButtonRow>
      }>
      {isLocked && (
        <Banner
          tone="warning"
          message={isOnlyAdmin ? memberStrings.onlyAdmin : companyStrings.offlineAdmin}
          style={styles.banner}
        />
      )}
      {roleSchema.options.map(option => (
        <Row
          key={option}
          role="radio"
          icon={ROLE_ICONS[option]}
          title={ROLE_LABELS[option]}
          subtitle={ROLE_DESCRIPTIONS[option]}
          numberOfLines={0}
          isChecked={option === role}
          isDisabled={isLocked && option !== role}
          trailing={<CheckMark shape="circle" isChecked={option === role} />}
          onPress={() => setRole(option)}
        />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  banner: {marginHorizontal: spacing.lg, marginVertical: spacing.sm},
});
