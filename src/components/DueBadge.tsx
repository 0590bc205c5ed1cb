import {type DueStatus, getDueStatus} from '@pitchfolio/domain';
import type {ReactElement} from 'react';
import {commonStrings} from '../constants/strings/common';
import type {Tone} from '../constants/theme';
import {useCurrentMinute} from '../hooks/useCurrentMinute';
import {formatDueLabel} from '../utils/formatDueLabel';
import {Badge} from './Badge';

const STATUS_TONES: Record<DueStatus, Tone> = {
  overdue: 'danger',
  today: 'warning',
  upcoming: 'info',
};

interface DueBadgeProps {
  dueAt: number;
  /** Writes "Today 11:30" instead of "11:30", where nothing else says that it is a due time. */
  hasTodayPrefix?: boolean;
}

export function DueBadge({dueAt, hasTodayPrefix = false}: DueBadgeProps): ReactElement {
  const now = useCurrentMinute();
  const status = getDueStatus(dueAt, now);
  const prefix = hasTodayPrefix && status === 'today' ? `${commonStrings.today} ` : '';
  return <Badge tone={STATUS_TONES[status]} label={prefix + formatDueLabel(dueAt, now)} />;
}
