import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Banner, Button, Screen, Text, TopBar} from '../../components';
import {InfoCard, type InfoRow} from '../../components/InfoCard';
import {fileStrings} from '../../constants/strings/files';
import {spacing} from '../../constants/theme';
import type {FilePicker} from '../../hooks/files/useFilePicker';

interface ChooseFileScreenProps {
  title: string;
  heading: string;
  message: string;
  details: readonly InfoRow[];
  picker: FilePicker<unknown>;
}

/** The first step of an import: what the file should hold, and the button that picks it. */
export function ChooseFileScreen({
  title,
  heading,
  message,
  details,
  picker,
}: ChooseFileScreenProps): ReactElement {
  return (
    <Screen
      // Remounting scrolls back to the top, where the error appears.
      key={picker.errorMessage}
      topBar={<TopBar title={title} />}
      footer={
        <Button
          icon="folder-open-outline"
          label={fileStrings.chooseFile}
          isBusy={picker.isPicking}
          onPress={picker.pickFile}
        />
      }>
      {picker.errorMessage ? (
        <Banner tone="danger" title={fileStrings.refusedTitle} message={picker.errorMessage} />
      ) : null}
      <View style={styles.introduction}>
        <Text role="heading" variant="cardTitle">
          {heading}
        </Text>
        <Text variant="compact" color="textSecondary">
          {message}
        </Text>
      </View>
      <InfoCard rows={details} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: {gap: spacing.xs, marginVertical: spacing.xs},
});
