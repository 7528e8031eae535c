import { updateSettings } from '../../database/settings-queries';
import { parseBreederProfileFields } from '../../domain/settings/breeder-profile-input';
import type { BreederProfile } from '../../domain/settings/settings';
import type { Services } from '../../services/services';
import { deletePhotoFiles } from '../photos/delete-photo-files';
import { getPhotoPath, PHOTO_STAGING_DIRECTORY } from '../photos/photo-paths';
import { getSettings } from '../settings/get-settings';

/** A `logoFileName` other than the stored one names a file from `stageLogo`. */
export async function saveBreederProfile(services: Services, input: BreederProfile): Promise<void> {
  const { database, fileStore } = services;
  const profile = { ...parseBreederProfileFields(input), logoFileName: input.logoFileName };
  const { logoFileName: storedFileName } = await getSettings(services);
  const isLogoChanged = profile.logoFileName !== storedFileName;
  const newFileName = isLogoChanged ? profile.logoFileName : null;

  try {
    if (newFileName) {
      const stagedPath = getPhotoPath(PHOTO_STAGING_DIRECTORY, newFileName);
      await fileStore.copyFile(stagedPath, getPhotoPath(database.getDataDirectory(), newFileName));
    }
    await database.runTransaction((transaction) => updateSettings(transaction, profile));
  } catch (error) {
    if (newFileName) await deletePhotoFiles(services, [newFileName]);
    throw error;
  }
  if (isLogoChanged && storedFileName) await deletePhotoFiles(services, [storedFileName]);
}
