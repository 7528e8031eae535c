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
  const isMountedRef = useRef(false);

  function deleteRegisteredFiles(): void {
    deleteStagedFiles(services, stagedImagesRef.current.splice(0)).catch(showError);
  }

  const handleUnmount = useEffectEvent(deleteRegisteredFiles);
  useEffect(() => {
    isMountedRef.current = true;
    return (): void => {
      isMountedRef.current = false;
      handleUnmount();
    };
  }, []);

  return (stagedImages) => {
    stagedImagesRef.current.push(...stagedImages);
    // An image that is being encoded when the form closes arrives afterwards.
    if (!isMountedRef.current) deleteRegisteredFiles();
  };
}
