import type {ReactElement} from 'react';
import {EmptyState, LoadingState, QueryState, Screen, TopBar} from '../../components';
import {companyStrings} from '../../constants/strings/company';
import {useCompany, useCompanyMembers} from '../../hooks/company/useCompany';
import {useSyncStatus} from '../../hooks/useSyncStatus';
import {CompanyOverview} from './CompanyOverview';
import {CompanySetup} from './CompanySetup';

/** Shown until the company's members have first been downloaded. */
function FirstDownloadState(): ReactElement {
  return useSyncStatus().state === 'offline' ? (
    <EmptyState
      icon="cloud-off-outline"
      title={companyStrings.offlineTitle}
      message={companyStrings.offlineFirstLoad}
    />
  ) : (
    <LoadingState message={companyStrings.loading} />
  );
}

export function CompanyScreen(): ReactElement {
  const company = useCompany();
  const membersQuery = useCompanyMembers();
  if (!company) {
    return <CompanySetup />;
  }
  return (
    <Screen topBar={<TopBar title={companyStrings.title} />} isPadded={false}>
      <QueryState query={membersQuery} empty={<FirstDownloadState />}>
        {() => <CompanyOverview company={company} />}
      </QueryState>
    </Screen>
  );
}
