import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Card, Row, SectionTitle} from '../../components';
import {companySetupStrings} from '../../constants/strings/company';

/** What joining a company does and does not share. */
export function CompanyBenefits(): ReactElement {
  const {title, playbooks, contacts, privacy} = companySetupStrings.benefits;
  return (
    <View>
      <SectionTitle icon="office-building-outline" title={title} isPadded={false} />
      <Card isPadded={false}>
        <Row icon="book-open-page-variant-outline" numberOfLines={0} {...playbooks} />
        <Row icon="card-account-details-outline" numberOfLines={0} {...contacts} />
        <Row icon="lock-outline" numberOfLines={0} hasDivider={false} {...privacy} />
      </Card>
    </View>
  );
}
