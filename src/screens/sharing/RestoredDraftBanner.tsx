import type {ReactElement} from 'react';
import {Banner} from '../../components';
import {composerStrings} from '../../constants/strings/sharing';
import {confirmDiscard} from '../../store/confirmations';

export function RestoredDraftBanner({onDiscard}: {onDiscard(): void}): ReactElement {
  async function handleDiscard(): Promise<void> {
    if (await confirmDiscard()) {
      onDiscard();
    }
  }

  return (
    <Banner
      icon="file-edit-outline"
      message={composerStrings.draftRestored}
      action={{label: composerStrings.discardDraft, onPress: handleDiscard}}
    />
  );
}
