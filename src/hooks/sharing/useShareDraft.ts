import {
  buildDraftMessage,
  type Channel,
  type DraftMessage,
  type MessageEdits,
  type PlaybookItem,
  selectAddress,
  selectDefaultChannel,
} from '@pitchfolio/domain';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {composerStrings} from '../../constants/strings/sharing';
import {saveShareDraft, type ShareDraft} from '../../services/sharing/shareDrafts';
import {requestConfirmation} from '../../store/confirmations';
import {useProfile} from '../useProfile';
import {useServiceMutation} from '../useServiceMutation';
import type {ComposerData} from './useComposerData';

/** The message that the composer is asked to open with. */
export interface ComposerStart {
  itemId?: string;
  edits?: MessageEdits;
  /** Selects email to this address instead of the contact's default channel and address. */
  emailAddress?: string;
}

export interface DraftControl {
  /** The contact under which the draft is stored, which a merge may since have absorbed. */
  contactId: string;
  /** Null until an item is chosen. */
  message: DraftMessage | null;
  channel: Channel;
  address: string | null;
  /** True while the message is the draft that an earlier visit left. */
  isRestored: boolean;
  /** Asks before it replaces edits. */
  selectItem(item: PlaybookItem): Promise<void>;
  selectChannel(channel: Channel): void;
  chooseAddress(address: string): void;
  editMessage(edits: MessageEdits): void;
  discardEdits(): void;
  /** Keeps a late change from storing a draft of a message that has been sent. */
  stopSaving(): void;
}

type DraftState = Omit<ShareDraft, 'item'> & {item: PlaybookItem | undefined};

function findItem(data: ComposerData, itemId: string | undefined): PlaybookItem | undefined {
  return data.playbooks.flatMap(playbook => playbook.items).find(item => item.id === itemId);
}

function getStartState({edits = {}, emailAddress}: ComposerStart): Partial<DraftState> {
  return emailAddress ? {edits, channel: 'email', chosenAddresses: {email: emailAddress}} : {edits};
}

/** Holds what the user has chosen and typed, and stores it for as long as it has edits. */
export function useShareDraft(data: ComposerData, start: ComposerStart): DraftControl {
  const profile = useProfile();
  const {mutate: saveDraft} = useServiceMutation(saveShareDraft);
  const isSavingRef = useRef(true);
  const [contactId] = useState(data.storedDraft?.contactId ?? data.contact.id);
  const [isRestored, setIsRestored] = useState(data.storedDraft !== null);
  const [state, setState] = useState<DraftState>(
    () =>
      data.storedDraft?.draft ?? {
        item: findItem(data, start.itemId),
        edits: {},
        channel: selectDefaultChannel(data.addresses, data.pastShares),
        chosenAddresses: {},
        ...getStartState(start),
      },
  );

  const {channel, chosenAddresses} = state;
  const item = findItem(data, state.item?.id) ?? state.item;
  const message = item ? buildDraftMessage({...state, item}, data.contact, profile) : null;
  const isEdited = message?.isEdited ?? false;

  useEffect(() => {
    if (isSavingRef.current) {
      saveDraft({contactId, draft: item && isEdited ? {...state, item} : null});
    }
  }, [contactId, isEdited, item, saveDraft, state]);

  function updateState(changes: Partial<DraftState>): void {
    setState(current => ({...current, ...changes}));
  }

  async function replaceMessage(
    nextItem: PlaybookItem,
    request: ComposerStart = {},
  ): Promise<void> {
    if (nextItem.id === item?.id && (!request.edits || request.edits === state.edits)) {
      return;
    }
    const confirmation = {...composerStrings.replaceEditsConfirmation, isDestructive: true};
    if (!isEdited || (await requestConfirmation(confirmation))) {
      updateState({item: nextItem, ...getStartState(request)});
      setIsRestored(false);
    }
  }

  // A stored draft opens first, so the requested message replaces it only with the user's consent.
  const offerStartMessage = useEffectEvent(() => {
    const startItem = findItem(data, start.itemId);
    if (startItem) {
      void replaceMessage(startItem, start);
    }
  });
  useEffect(() => offerStartMessage(), [start]);

  return {
    contactId,
    message,
    channel,
    address: selectAddress(data.addresses, channel, chosenAddresses[channel]),
    isRestored: isRestored && isEdited,
    selectItem: nextItem => replaceMessage(nextItem),
    selectChannel: nextChannel => updateState({channel: nextChannel}),
    chooseAddress: address =>
      updateState({chosenAddresses: {...chosenAddresses, [channel]: address}}),
    editMessage: edits => setState(current => ({...current, edits: {...current.edits, ...edits}})),
    discardEdits() {
      updateState({edits: {}});
      setIsRestored(false);
    },
    stopSaving() {
      isSavingRef.current = false;
    },
  };
}
