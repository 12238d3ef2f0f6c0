import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '@/components/shared/useAction';
import { MAX_EXPORT_FILE_BYTES } from '@/lib/domain/exportFile';
import type { PickedFile } from '@/lib/services/deviceServices';
import { useServices } from '@/lib/services/services';
import { useStores } from '@/lib/stores/hooks';
import {
  applyRestore,
  previewRestore,
  type RestoreFailure,
  type RestorePreview,
  type RestoreProgress,
} from '@/lib/stores/restoreJournal';

export type RestoreStep =
  | { status: 'idle' }
  | { status: 'reading' }
  | RestoreFailure
  | RestorePreview
  | ({ status: 'restoring' } & RestoreProgress)
  | { status: 'done'; restoredCount: number };

interface RestoreFlow {
  step: RestoreStep;
  chooseFile: () => void;
  restorePreview: (preview: RestorePreview) => void;
}

export function useRestoreFlow(): RestoreFlow {
  const { t } = useTranslation();
  const { files } = useServices();
  const stores = useStores();
  const [result, setResult] = useState<RestoreStep>({ status: 'idle' });
  const [progress, setProgress] = useState<RestoreProgress>({ restoredCount: 0, totalCount: 0 });

  async function previewFile(file: PickedFile): Promise<RestoreStep> {
    if (file.sizeBytes > MAX_EXPORT_FILE_BYTES) return { status: 'failed', cause: 'tooLarge' };
    return previewRestore(stores, await file.readText());
  }

  const reading = useAction(async () => {
    const file = await files.pickFile();
    if (file) setResult(await previewFile(file).finally(file.deleteCopy));
  }, t('restore.readFailed'));

  const restoring = useAction(async (preview: RestorePreview) => {
    const totalCount = preview.recordsToRestore.length;
    setProgress({ restoredCount: 0, totalCount });
    await applyRestore(stores, preview, setProgress);
    setResult({ status: 'done', restoredCount: totalCount });
  }, t('restore.writeFailed'));

  function getStep(): RestoreStep {
    if (reading.isRunning) return { status: 'reading' };
    return restoring.isRunning ? { status: 'restoring', ...progress } : result;
  }

  return { step: getStep(), chooseFile: reading.run, restorePreview: restoring.run };
}
