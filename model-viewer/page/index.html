<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1" />
    <!-- No host is allowed. The decoders need eval, and run in workers made from blobs. -->
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'self' file: blob: data:; script-src 'self' file: blob: 'unsafe-eval'; style-src 'unsafe-inline'"
    />
    <title>Lagan</title>
    <style>
      html,
      body,
      model-viewer {
        width: 100%;
        height: 100%;
        margin: 0;
        overflow: hidden;
      }

      /* The app draws its own. */
      model-viewer::part(default-progress-bar) {
        display: none;
      }
    </style>
  </head>
  <body>
    <!-- Plain scripts, because modules can fail CORS on file://. -->
    <script src="fetchLocalFiles.js"></script>
    <script src="vendor/model-viewer-umd.min.js"></script>
    <script src="viewer.js"></script>
  </body>
</html>
