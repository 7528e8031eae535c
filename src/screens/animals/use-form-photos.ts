import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { useFormField } from '../../components/forms/use-form-field';
import type { StagedPhoto } from '../../domain/photos/photo';
import { type PhotoImport, usePhotoImport } from '../../hooks/use-photo-import';
import { useRoutePayload, useRoutePayloads } from '../../hooks/use-route-payloads';
import { useStagedFiles } from '../../hooks/use-staged-files';
import type { AnimalInput } from '../../operations/animals/save-animal';
import { stagePhotos } from '../../operations/photos/stage-photos';

export interface FormPhotos extends PhotoImport {
  readonly stagedPhotos: readonly StagedPhoto[];
  readonly removePhoto: (fileName: string) => void;
}

/** Keeps picked photos in a form field until the form is saved. It starts with those that the route recovered. */
export function useFormPhotos(form: UseFormReturn<AnimalInput>, animalId: string | null): FormPhotos {
  const { recoveryKey } = useLocalSearchParams<{ recoveryKey?: string }>();
  const recoveredPhotos = useRoutePayload(useRoutePayloads().recoveredPhotos, recoveryKey);
  const { value: stagedPhotos, setValue } = useFormField<AnimalInput, readonly StagedPhoto[]>({
    form,
    name: 'stagedPhotos',
  });
  const registerStagedFiles = useStagedFiles();

  function appendPhotos(newPhotos: readonly StagedPhoto[]): void {
    registerStagedFiles(newPhotos);
    setValue([...stagedPhotos, ...newPhotos]);
  }

  // They are a change to the form and not its default value, so that closing it asks first.
  const appendRecoveredPhotos = useEffectEvent(appendPhotos);
  useEffect(() => {
    if (recoveredPhotos) appendRecoveredPhotos(recoveredPhotos);
  }, [recoveredPhotos]);

  const photoImport = usePhotoImport({
    animalId,
    processPhotos: stagePhotos,
    onSuccess: (result) => appendPhotos(result.stagedPhotos),
  });

  return {
    ...photoImport,
    stagedPhotos,
    removePhoto: (fileName) => setValue(stagedPhotos.filter((photo) => photo.fileName !== fileName)),
  };
}
