import {type DraftMessage, measureSms} from '@pitchfolio/domain';
import {type ReactElement, useDeferredValue, useMemo} from 'react';
import {Banner, TextField} from '../../components';
import {aiStrings, composerStrings, formatSmsLength} from '../../constants/strings/sharing';
import type {ComposerData} from '../../hooks/sharing/useComposerData';
import {useRewrite} from '../../hooks/sharing/useRewrite';
import type {SendErrors} from '../../hooks/sharing/useSendForm';
import type {DraftControl} from '../../hooks/sharing/useShareDraft';
import {PersonaliseButton} from './PersonaliseButton';

interface MessageFieldsProps {
  data: ComposerData;
  draft: DraftControl;
  message: DraftMessage;
  errors: SendErrors;
}

/** The editable subject and text, with AI personalise and its result. */
export function MessageFields({data, draft, message, errors}: MessageFieldsProps): ReactElement {
  const rewrite = useRewrite(draft, message.text);
  const smsText = useDeferredValue(draft.channel === 'sms' ? message.finalText : null);
  const smsLength = useMemo(
    () => (smsText === null ? undefined : formatSmsLength(measureSms(smsText))),
    [smsText],
  );

  return (
    <>
      {draft.channel === 'email' && (
        <TextField
          label={composerStrings.subject}
          value={message.subject}
          error={errors.subject}
          autoCapitalize="sentences"
          autoComplete="off"
          returnKeyType="done"
          onChangeText={subject => draft.editMessage({subject})}
        />
      )}
      {rewrite.canUndo && (
        <Banner
          icon="creation-outline"
          message={aiStrings.rewritten}
          action={{label: aiStrings.undo, onPress: rewrite.undoRewrite}}
        />
      )}
      {rewrite.failureMessage !== null && (
        <Banner
          tone="warning"
          message={rewrite.failureMessage}
          onDismiss={rewrite.dismissFailure}
        />
      )}
      <TextField
        label={composerStrings.message}
        hint={<PersonaliseButton data={data} rewrite={rewrite} />}
        value={message.text}
        helperText={smsLength}
        error={errors.finalText}
        multiline
        minHeight={130}
        autoCapitalize="sentences"
        autoComplete="off"
        onChangeText={text => draft.editMessage({text})}
      />
    </>
  );
}
