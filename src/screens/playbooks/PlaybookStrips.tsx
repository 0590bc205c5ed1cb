import type {Playbook} from '@pitchfolio/domain';
import type {ReactElement} from 'react';
import {Badge, SelectorStrip} from '../../components';
import {industryStrings} from '../../constants/strings/industries';
import {AUDIENCE_LABELS, playbookStrings} from '../../constants/strings/playbooks';
import {useMemberName} from '../../hooks/company/useCompany';
import {usePlaybookShareCounts} from '../../hooks/playbooks/useShareCounts';
import {joinParts} from '../../utils/formatText';

/** A playbook's industry and share count and, for a company playbook, its publisher and audience. */
export function PlaybookStrips({
  playbook,
  isEditable,
}: {
  playbook: Playbook;
  isEditable: boolean;
}): ReactElement {
  const shareCount = usePlaybookShareCounts().get(playbook.id) ?? 0;
  const ownerName = useMemberName(playbook.ownerId);
  return (
    <>
      <SelectorStrip
        icon="domain"
        label={joinParts(
          playbook.industry ?? industryStrings.all,
          shareCount > 0 && playbookStrings.formatShareCount(shareCount),
        )}
      />
      {playbook.companyId !== null && (
        <SelectorStrip
          icon={isEditable ? 'office-building-outline' : 'lock-outline'}
          label={
            isEditable ? playbookStrings.publishedByUser : playbookStrings.formatReadOnly(ownerName)
          }
          trailing={<Badge tone="warning" label={AUDIENCE_LABELS[playbook.audience]} />}
        />
      )}
    </>
  );
}
