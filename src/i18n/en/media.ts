export const media = {
  caption: 'Caption',
  numbered: 'Image {{number}}',
  place: '{{number}} of {{total}}',
  previous: 'Previous image',
  next: 'Next image',
  downloading: 'Downloading',
  uploading: 'Uploading',
  pending: 'Pending upload',
  failed: 'Upload failed',
  accessRefused: 'Lagan has no access to your camera or photos.',
};
