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
  problems: {
    refused: 'Lagan has no access to your camera or photos.',
    noCamera: 'This device has no camera that Lagan can use.',
    pickerFailed: 'This phone could not hand over the file. Try again.',
  },
};
