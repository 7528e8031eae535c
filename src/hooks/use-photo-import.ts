import type { PhotoSource } from '../domain/photos/photo';
import type { ProgressMonitor } from '../domain/progress';
import { pickPhotos } from '../operations/photos/pick-photos';
import type { PickedPhoto } from '../services/photo-picker';
import type { Services } from '../services/services';
import { useLongOperation } from './use-long-operation';
import { useOperation } from './use-operation';
import { usePhotoDialogs } from './use-photo-dialogs';

interface PhotoImportOptions<Result> {
  /** Null for an animal that is not saved yet. */
  readonly animalId: string | null;
  readonly processPhotos: (
    services: Services,
    monitor: ProgressMonitor,
    photos: readonly PickedPhoto[],
  ) => Promise<Result>;
  readonly onSuccess: (result: Result) => void;
  readonly continuesAfterClose?: boolean;
}

export interface PhotoImport {
  readonly openPicker: (source: PhotoSource) => void;
  /** True from the moment the picker opens until its photos are processed. */
  readonly isPending: boolean;
  /** Null unless photos are being processed. */
  readonly progress: number | null;
  readonly cancel: () => void;
}

/** Opens the camera or the library, then passes the result to `processPhotos`. */
export function usePhotoImport<Result extends { readonly unreadableCount: number }>({
  animalId,
  processPhotos,
  onSuccess,
  continuesAfterClose,
}: PhotoImportOptions<Result>): PhotoImport {
  const { showPickerError, reportUnreadableImages } = usePhotoDialogs();
  const processing = useLongOperation(processPhotos, {
    continuesAfterClose,
    // A closed form must still receive its staged photos, to delete their files.
    reportsAfterClose: true,
    onSuccess: (result) => {
      onSuccess(result);
      reportUnreadableImages(result.unreadableCount);
    },
  });
  const picking = useOperation(pickPhotos, {
    isReadOnly: true,
    onSuccess: (pickedPhotos) => {
      if (pickedPhotos.length > 0) processing.run(pickedPhotos);
    },
    onError: showPickerError,
  });

  return {
    openPicker: (source) => picking.run(animalId, source),
    isPending: picking.isPending || processing.isPending,
    progress: processing.isPending ? processing.progress : null,
    cancel: processing.cancel,
  };
}
