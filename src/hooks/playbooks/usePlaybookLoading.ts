import type {Playbook, StarterPlaybook} from '@pitchfolio/domain';
import type {UseMutationResult} from '@tanstack/react-query';
import {loadStarterPlaybook} from '../../services/playbooks/loadStarterPlaybook';
import {pickPlaybookFile, type PlaybookFile} from '../../services/playbooks/playbookFiles';
import {type FilePicker, useFilePicker} from '../files/useFilePicker';
import {useServiceMutation} from '../useServiceMutation';

export type {PlaybookFile};

export function useLoadStarter(): UseMutationResult<Playbook, Error, StarterPlaybook> {
  return useServiceMutation(loadStarterPlaybook);
}

export function usePlaybookFilePicker(): FilePicker<PlaybookFile> {
  return useFilePicker(pickPlaybookFile);
}
