import type {ReactElement} from 'react';
import type {FakeAdapters} from '../../fakes/createFakeAdapters';
import type {SharedFile} from '../../fakes/files';

function downloadFile({name, mimeType, text}: SharedFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], {type: mimeType}));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

export function FilesSection({files}: FakeAdapters): ReactElement {
  async function selectFile(file: File | undefined): Promise<void> {
    files.setFileToPick(
      file ? {name: file.name, sizeBytes: file.size, text: await file.text()} : null,
    );
  }

  return (
    <section>
      <h2>Files</h2>
      <label>
        File to pick
        <input type="file" onChange={event => selectFile(event.target.files?.[0])} />
      </label>
      <p>Choose a file here, then import it in the app. Exported files appear below.</p>
      {files.getSharedFiles().map((file, index) => (
        <button key={index} onClick={() => downloadFile(file)}>
          Download {file.name}
        </button>
      ))}
    </section>
  );
}
