// Shows the model that the app names. ../useModelPage.ts lists the messages, and is the other side.

const THREE_QUARTER_VIEW = '45deg 65deg auto';
const ZOOM_STEPS = 3;
const EIGHTH_OF_A_TURN = Math.PI / 4;

// A phone shows this page in a WebView, and a browser shows it in an iframe.
const app = window.ReactNativeWebView ?? window.parent;

let viewer;

function report(message) {
  app.postMessage(JSON.stringify(message));
}

/** Each new element reads these settings, and falls back to a CDN without them. */
function pointToBundledDecoders() {
  const settings = window.ModelViewerElement;
  settings.dracoDecoderLocation = 'vendor/';
  settings.ktx2TranscoderLocation = 'vendor/';
  settings.meshoptDecoderLocation = 'enableMeshopt.js';
}

/** Without WebGL, the element draws nothing but still reports that the model loaded. */
function requireWebGl() {
  if (!document.createElement('canvas').getContext('webgl2')) {
    throw new Error('WebGL 2 is not available.');
  }
}

function show({ uri, label }) {
  requireWebGl();
  pointToBundledDecoders();
  viewer = document.createElement('model-viewer');
  viewer.addEventListener('progress', event =>
    report({ type: 'progress', fraction: event.detail.totalProgress }),
  );
  viewer.addEventListener('load', () => report({ type: 'load' }));
  viewer.addEventListener('error', () => report({ type: 'error' }));
  viewer.cameraControls = true;
  viewer.cameraOrbit = THREE_QUARTER_VIEW;
  viewer.maxCameraOrbit = 'auto auto 200%';
  viewer.interactionPrompt = 'none';
  viewer.loading = 'eager';
  viewer.alt = label;
  viewer.src = uri;
  document.body.append(viewer);
}

function rotate() {
  const orbit = viewer.getCameraOrbit();
  orbit.theta += EIGHTH_OF_A_TURN;
  viewer.cameraOrbit = orbit.toString();
}

function reset() {
  viewer.cameraOrbit = THREE_QUARTER_VIEW;
  viewer.cameraTarget = 'auto auto auto';
  viewer.fieldOfView = 'auto';
}

const commands = {
  show,
  rotate,
  reset,
  zoomIn: () => viewer.zoom(ZOOM_STEPS),
  zoomOut: () => viewer.zoom(-ZOOM_STEPS),
};

function obey(event) {
  const command = JSON.parse(event.data);
  try {
    commands[command.type](command);
  } catch {
    report({ type: 'error' });
  }
}

// The app's messages arrive on the document on Android, and on the window on iOS.
document.addEventListener('message', obey);
window.addEventListener('message', obey);

// A decoder that fails may never reach the element's own error event.
window.addEventListener('unhandledrejection', () => report({ type: 'error' }));

report({ type: 'ready' });
