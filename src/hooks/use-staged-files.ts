import { useEffect, useEffectEvent, useRef } from 'react';

import type { StagedPhoto } from '../domain/photos/photo';
import { deleteStagedFiles } from '../operations/photos/delete-photo-files';
import { useDialogs } from './use-dialogs';
import { useServices } from './use-services';

/** Returns a function that registers staged images, whose files are deleted when the calling form closes. */
export function useStagedFiles(): (stagedImages: readonly StagedPhoto[]) => void {
  const services = useServices();
  const { showError } = useDialogs();
  const stagedImagesRef = useRef<StagedPhoto[]>([]);

  const deleteRegisteredFiles = useEffectEvent(() => {
    deleteStagedFiles(services, stagedImagesRef.current).catch(showError);
  });
  useEffect(() => (): void => deleteRegisteredFiles(), []);

  return (stagedImages) => {
    stagedImagesRef.current.push(...stagedImages);
  };
}
