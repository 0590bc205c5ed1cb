import type {ReactElement} from 'react';
import {ProgressBar, Row} from '../../components';
import {exportStrings} from '../../constants/strings/files';
import {useAccountExport} from '../../hooks/files/useExports';

export function ExportAccountRow(): ReactElement {
  const {isRunning, progress, startExport} = useAccountExport();
  const description = isRunning ? exportStrings.progressLabel : exportStrings.accountSubtitle;
  return (
    <Row
      icon="tray-arrow-up"
      title={exportStrings.accountTitle}
      subtitle={progress ? <ProgressBar label={description} {...progress} /> : description}
      numberOfLines={0}
      onPress={isRunning ? undefined : () => startExport()}
    />
  );
}
