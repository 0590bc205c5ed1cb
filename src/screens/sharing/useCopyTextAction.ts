import type {ButtonAction} from '../../components';
import {composerStrings} from '../../constants/strings/sharing';
import {useAdapters} from '../../hooks/useEnvironment';
import {showToast} from '../../store/toasts';

export function useCopyTextAction(text: string): ButtonAction {
  const {clipboard} = useAdapters();
  return {
    icon: 'content-copy',
    label: composerStrings.copyText,
    onPress() {
      clipboard.copyText(text);
      showToast({tone: 'success', message: composerStrings.textCopied});
    },
  };
}
