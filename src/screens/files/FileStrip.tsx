import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Banner, Button, SelectorStrip} from '../../components';
import {fileStrings} from '../../constants/strings/files';
import type {FilePicker} from '../../hooks/files/useFilePicker';

/** Names the picked file, offers to replace it, and says why a replacement was refused. */
export function FileStrip({
  fileName,
  picker,
}: {
  fileName: string;
  picker: FilePicker<unknown>;
}): ReactElement {
  return (
    <>
      <SelectorStrip
        icon="file-outline"
        label={fileName}
        trailing={
          <Button
            variant="text"
            label={fileStrings.changeFile}
            isBusy={picker.isPicking}
            onPress={picker.pickFile}
          />
        }
      />
      {picker.errorMessage ? (
        <Banner
          tone="danger"
          title={fileStrings.refusedTitle}
          message={picker.errorMessage}
          style={styles.banner}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({banner: {borderRadius: 0}});
