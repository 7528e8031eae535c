export const photos = {
  deniedTitle: 'Permission needed',
  add: 'Add photos',
  sources: {
    camera: 'Take photo',
    library: 'Choose photos',
  },
  emptyTitle: 'No photos yet',
  emptyMessage: 'The main photo appears in lists, in the pedigree and on certificates.',
  count_one: '{{count, number}} photo',
  count_other: '{{count, number}} photos',
  position: 'Photo {{position, number}} of {{total, number}}',
  takenOn: 'Taken {{takenDate, date}}',
  showMore: 'Show more photos',
  primary: 'Main photo',
  openPrimary: 'View the photo of {{name}}',
  setPrimary: 'Make main photo',
  saving: 'Saving photos…',
  unreadableTitle_one: '{{count, number}} image could not be read',
  unreadableTitle_other: '{{count, number}} images could not be read',
  unreadableMessage: 'The rest of your selection was added.',
  deletion: {
    action: 'Delete photo',
    title: 'Delete this photo?',
    message: 'This cannot be undone. The phone’s photo library is not changed.',
  },
  reorder: {
    action: 'Reorder',
    title: 'Reorder photos',
    hint: 'Drag a photo by its handle. The order is saved at once.',
  },
  viewer: {
    previous: 'Previous photo',
    next: 'Next photo',
    missing: 'This photo is not on this phone. A backup that contains it can bring it back.',
  },
  remove: 'Remove photo {{position, number}}',
};

export const photosFailures = {
  unreadablePhoto: 'This image could not be read. Choose another one.',
  cameraDenied:
    'To take a photo, allow this app to use the camera in the phone’s settings. Your photos stay on this phone.',
  libraryDenied:
    'To choose photos, allow this app to use them in the phone’s settings. Your photos stay on this phone.',
};
