import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Banner, SectionTitle} from '../../components';
import {companyStrings, inviteStrings} from '../../constants/strings/company';
import {spacing} from '../../constants/theme';
import type {CompanySummary} from '../../hooks/company/useCompany';
import {useInviteCodes} from '../../hooks/company/useInviteCodes';
import {useIsOnline} from '../../hooks/useIsOnline';
import {CompanyCard} from './CompanyCard';
import {InviteCodeCard} from './InviteCodeCard';
import {LeaveCompanyButton} from './LeaveCompanyButton';
import {MembersSection} from './MembersSection';

export function CompanyOverview({company}: {company: CompanySummary}): ReactElement {
  const isOnline = useIsOnline();
  const {data: inviteCodes = []} = useInviteCodes();
  const offlineMessage =
    company.role === 'admin' ? companyStrings.offlineAdmin : companyStrings.offlineMember;

  return (
    <>
      <View style={[styles.block, styles.firstBlock]}>
        {!isOnline && <Banner tone="warning" icon="cloud-off-outline" message={offlineMessage} />}
        <CompanyCard company={company} />
      </View>
      {inviteCodes.length > 0 && (
        <>
          <SectionTitle icon="key-outline" title={inviteStrings.title} />
          <View style={styles.block}>
            {inviteCodes.map(inviteCode => (
              <InviteCodeCard
                key={inviteCode.role}
                inviteCode={inviteCode}
                companyName={company.name}
              />
            ))}
          </View>
        </>
      )}
      <MembersSection company={company} />
      <View style={[styles.block, styles.lastBlock]}>
        <Banner icon="lock-outline" message={companyStrings.privacyNote} />
        <LeaveCompanyButton company={company} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  block: {gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm},
  firstBlock: {paddingTop: spacing.md},
  lastBlock: {
    flexGrow: 1,
    justifyContent: 'space-between',
    paddingTop: spacing.lg,
    paddingBottom: spacing.lg,
  },
});
