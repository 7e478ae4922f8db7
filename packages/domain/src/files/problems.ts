export const fileProblems = {
  file_too_large: 'This file is larger than 25 MB',
  file_missing: 'Choose a file',
  file_empty: 'This file is empty',
  file_not_yours: 'This file was not found among your uploads. Add it again',
  not_a_photo: 'This file is not a photo. Choose a JPEG, PNG or WebP picture',
  photo_damaged: 'This photo is damaged and cannot be opened',
  photo_not_added: 'This photo could not be added. Check the free space on this device, and try again',
  too_many_photos: 'Only {{max}} photos fit. Remove one to add another',
  photo_too_large: 'This photo has too many pixels. Use one below {{megapixels}} megapixels',
} as const;
