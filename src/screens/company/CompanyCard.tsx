import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Avatar, Card, Row, Text} from '../../components';
import {companyStrings} from '../../constants/strings/company';
import {spacing} from '../../constants/theme';
import type {CompanySummary} from '../../hooks/company/useCompany';
import {useListContactCount} from '../../hooks/lists/useLists';
import {usePlaybooks} from '../../hooks/playbooks/usePlaybooks';
import {createThemedStyles} from '../../hooks/useTheme';
import type {StackScreenProps} from '../../navigation/types';
import {RoleBadge} from './RoleBadge';

const COMPANY_LIST_ID = 'company';

/** The company's name and the user's role, with links to its playbooks and contacts. */
export function CompanyCard({company}: {company: CompanySummary}): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation<StackScreenProps<'Company'>['navigation']>();
  const {data: contactCount = 0} = useListContactCount(COMPANY_LIST_ID);
  const {data: playbooks = []} = usePlaybooks();
  const playbookCount = playbooks.filter(playbook => playbook.companyId === company.id).length;

  return (
    <Card isPadded={false}>
      <View style={styles.header}>
        <Avatar name={company.name} />
        <View style={styles.texts}>
          <Text role="heading" variant="cardTitle" numberOfLines={3}>
            {company.name}
          </Text>
          <View style={styles.summary}>
            <RoleBadge role={company.role} />
            <Text variant="secondary">
              {companyStrings.formatMemberCount(company.members.length)}
            </Text>
          </View>
        </View>
      </View>
      <Row
        icon="book-open-page-variant-outline"
        title={companyStrings.playbooks}
        subtitle={
          playbookCount === 0 && company.role === 'admin'
            ? companyStrings.publishHint
            : companyStrings.formatPlaybookCount(playbookCount)
        }
        numberOfLines={0}
        hasChevron
        onPress={() => navigation.popTo('Tabs', {screen: 'Playbooks'})}
      />
      <Row
        icon="card-account-details-outline"
        title={companyStrings.contacts}
        subtitle={companyStrings.formatContactCount(contactCount)}
        numberOfLines={0}
        hasChevron
        hasDivider={false}
        onPress={() => navigation.navigate('ListDetail', {listId: COMPANY_LIST_ID})}
      />
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  texts: {flex: 1, gap: spacing.xs},
  summary: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm},
}));
