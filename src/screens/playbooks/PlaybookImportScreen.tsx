import type {ReactElement} from 'react';
import {loadPlaybookStrings} from '../../constants/strings/playbooks';
import {usePlaybookFilePicker} from '../../hooks/playbooks/usePlaybookLoading';
import {ChooseFileScreen} from '../files/ChooseFileScreen';
import {PlaybookFilePreview} from './PlaybookFilePreview';

export function PlaybookImportScreen(): ReactElement {
  const picker = usePlaybookFilePicker();
  return picker.file ? (
    <PlaybookFilePreview key={picker.file.fileName} file={picker.file} picker={picker} />
  ) : (
    <ChooseFileScreen
      title={loadPlaybookStrings.importTitle}
      heading={loadPlaybookStrings.introTitle}
      message={loadPlaybookStrings.introMessage}
      details={loadPlaybookStrings.columns}
      picker={picker}
    />
  );
}
