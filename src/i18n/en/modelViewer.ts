export const modelViewer = {
  subtitle: '3D model',
  modelOf: '3D model of {{title}}',
  downloading: 'Downloading the model',
  opening: 'Opening the model',
  gestures: 'Drag to rotate. Pinch to zoom.',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  rotate: 'Rotate',
  reset: 'Reset view',
  failed: 'Could not show this model',
  failedAdvice:
    'The file may be damaged, or the phone short of memory. Close other apps and try again.',
};
