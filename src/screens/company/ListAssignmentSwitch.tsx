import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {ProgressBar, SwitchRow} from '../../components';
import {assignmentStrings, companyStrings} from '../../constants/strings/company';
import {spacing} from '../../constants/theme';
import {useListAssignment} from '../../hooks/company/useAssignment';
import {useCompany} from '../../hooks/company/useCompany';
import type {ListHeader} from '../../hooks/lists/useLists';

/** Assigns one of the user's own lists, with its contacts, to their company, or withdraws it. */
export function ListAssignmentSwitch({list}: {list: ListHeader}): ReactElement {
  const company = useCompany();
  const companyName = company?.name ?? companyStrings.unknownName;
  const {mutation, progress} = useListAssignment(list, companyName);
  const isAssigned = list.companyId === company?.id;

  return (
    <View style={styles.container}>
      <SwitchRow
        icon="office-building-outline"
        label={assignmentStrings.formatLabel(companyName)}
        description={company ? assignmentStrings.listDescription : assignmentStrings.noCompany}
        value={isAssigned}
        isDisabled={mutation.isPending}
        onValueChange={mutation.mutate}
      />
      {progress && (
        <ProgressBar
          label={
            isAssigned ? assignmentStrings.sharingProgress : assignmentStrings.withdrawalProgress
          }
          {...progress}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: spacing.sm},
});
