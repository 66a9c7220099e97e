type Call = (request: never) => Promise<unknown>;

/** Makes a phone's calls slow without a timer: they wait until the returned function is called. */
export function holdBack<Name extends string>(owner: Record<NoInfer<Name>, Call>, name: Name) {
  const call = owner[name];
  let release = () => {};
  const released = new Promise<void>(resolve => (release = resolve));
  owner[name] = request => released.then(() => call(request));
  return release;
}
