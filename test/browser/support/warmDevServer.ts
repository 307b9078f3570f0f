/** The dev server bundles on the first request, which takes longer than a test may. */
export default async function warmDevServer({ projects }) {
  const { baseURL } = projects.find(({ name }) => name === 'dev').use;
  const page = await (await fetch(baseURL)).text();
  const [, script] = /<script src="([^"]+)"/.exec(page);
  const bundle = await fetch(new URL(script.replaceAll('&amp;', '&'), baseURL));
  const text = await bundle.text();
  if (!bundle.ok) throw new Error(`The dev app does not bundle: ${text}`);
}
