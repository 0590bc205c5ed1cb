import {getDisplayName, getUndoDaysLeft, type Merge} from '@pitchfolio/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Badge, Button, ButtonRow} from '../../components';
import {duplicateStrings} from '../../constants/strings/duplicates';
import {useUndoMerge} from '../../hooks/duplicates/useMerges';
import {useCurrentMinute} from '../../hooks/useCurrentMinute';
import {joinParts} from '../../utils/formatText';
import {formatRelativeTime} from '../../utils/formatTime';
import {ContactPairCard} from './ContactPairCard';

const WARNING_DAY_COUNT = 5;

export function MergeCard({merge}: {merge: Merge}): ReactElement {
  const navigation = useNavigation();
  const now = useCurrentMinute();
  const undoMutation = useUndoMerge();
  const dayCount = getUndoDaysLeft(merge, now);
  const origin = merge.isAutomatic
    ? duplicateStrings.mergedAutomatically
    : duplicateStrings.mergedByUser;

  return (
    <ContactPairCard
      reason={merge.reason}
      description={joinParts(origin, formatRelativeTime(merge.mergedAt, now))}
      badge={
        <Badge
          label={duplicateStrings.formatDaysLeft(dayCount)}
          tone={dayCount <= WARNING_DAY_COUNT ? 'warning' : 'info'}
        />
      }
      contacts={[merge.survivorBefore, merge.absorbedBefore]}>
      <ButtonRow>
        <Button
          label={duplicateStrings.open}
          accessibilityLabel={duplicateStrings.formatOpenLabel(getDisplayName(merge.survivorAfter))}
          icon="card-account-details-outline"
          variant="tonal"
          isCompact
          onPress={() => navigation.navigate('ContactDetail', {contactId: merge.survivorId})}
        />
        <Button
          label={duplicateStrings.undo}
          accessibilityLabel={duplicateStrings.formatPairAction(
            duplicateStrings.undoMerge,
            getDisplayName(merge.survivorBefore),
            getDisplayName(merge.absorbedBefore),
          )}
          icon="undo"
          variant="tonal"
          isCompact
          isBusy={undoMutation.isPending}
          onPress={() => undoMutation.mutate(merge.id)}
        />
      </ButtonRow>
    </ContactPairCard>
  );
}
