export const getParameter = name =>
  new URLSearchParams(window.location.search).get(name);

export function removeParameter(name) {
  const url = new URL(window.location.href);
  url.searchParams.delete(name);
  window.history.replaceState(null, '', url);
}

export function reloadWithParameter(name, value) {
  const url = new URL(window.location.href);
  url.searchParams.set(name, value);
  window.location.replace(url);
}
