// Models and decoders load through `fetch`, which Android's WebView refuses for file:// URLs.
// It does allow XMLHttpRequest.

const builtInFetch = window.fetch;

function readLocalFile(url) {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('GET', url);
    request.responseType = 'arraybuffer';
    request.onload = () => {
      // Without a length, the loader cannot report progress.
      const headers = { 'Content-Length': request.response.byteLength };
      resolve(new Response(request.response, { headers }));
    };
    request.onerror = () => reject(new TypeError(`Could not read ${url}`));
    request.send();
  });
}

window.fetch = (resource, options) => {
  const request = new Request(resource, options);
  return request.url.startsWith('file:') ? readLocalFile(request.url) : builtInFetch(request);
};
