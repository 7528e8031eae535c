import type { UseFormReturn } from 'react-hook-form';

import type { BreederProfile } from '../../domain/settings/settings';
import { type OperationHandle, useOperation } from '../../hooks/use-operation';
import { usePhotoDialogs } from '../../hooks/use-photo-dialogs';
import { useStagedFiles } from '../../hooks/use-staged-files';
import { pickLogo } from '../../operations/photos/pick-photos';

/** Opens the photo library, and keeps the chosen logo in `form` until the form is saved. */
export function useLogoPicker(form: UseFormReturn<BreederProfile>): OperationHandle<[]> {
  const { showPickerError } = usePhotoDialogs();
  const registerStagedFiles = useStagedFiles();
  return useOperation(pickLogo, {
    isReadOnly: true,
    reportsAfterClose: true,
    onSuccess: (stagedLogo) => {
      if (!stagedLogo) return;
      registerStagedFiles([stagedLogo]);
      form.setValue('logoFileName', stagedLogo.fileName, { shouldDirty: true });
    },
    onError: showPickerError,
  });
}
