/** Leaves out the parameters that are empty. */
export function withQuery(
  path: string,
  parameters: Record<string, string | null | undefined>,
): string {
  const pairs = Object.entries(parameters).flatMap(([name, value]) =>
    value ? `${name}=${encodeURIComponent(value)}` : [],
  );
  return `${path}?${pairs.join('&')}`;
}
