import type {Role} from '@pitchfolio/domain';
import type {ReactElement} from 'react';
import {Badge} from '../../components';
import {ROLE_LABELS} from '../../constants/strings/company';
import type {Tone} from '../../constants/theme';

const ROLE_TONES: Record<Role, Tone> = {admin: 'warning', employee: 'info', partner: 'success'};

export function RoleBadge({role}: {role: Role}): ReactElement {
  return <Badge label={ROLE_LABELS[role]} tone={ROLE_TONES[role]} />;
}
