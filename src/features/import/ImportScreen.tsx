import { useState, type ReactElement } from 'react';

import { useDataTask } from '@/features/backup/useDataTask';
import { useServices } from '@/services/useServices';

import { ImportIntro } from './ImportIntro';
import { ImportReview } from './ImportReview';
import { pickImportFile, type AnalyzedFile, type ImportFailure } from './pickImportFile';

export function ImportScreen(): ReactElement {
  const services = useServices();
  const [file, setFile] = useState<AnalyzedFile | ImportFailure | null>(null);
  const pickTask = useDataTask({
    async run() {
      const pickedFile = await pickImportFile(services);
      if (pickedFile) setFile(pickedFile);
    },
    onError: () => setFile({ status: 'unreadable' }),
  });
  const pickProps = { onPickFile: () => pickTask.start(), isPicking: pickTask.isRunning };

  if (file?.status === 'analyzed') return <ImportReview key={file.id} file={file} {...pickProps} />;
  return <ImportIntro failure={file} {...pickProps} />;
}
