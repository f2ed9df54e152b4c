/** Reads a dotted path such as `filters.1.cutoff`; a missing key gives undefined. */
export function getAtPath(root, path) {
  return path.split('.').reduce((node, key) => node?.[key], root);
}

/** Writes a dotted path in place, creating arrays for numeric keys. */
export function setAtPath(root, path, value) {
  const keys = path.split('.');
  let node = root;
  keys.slice(0, -1).forEach((key, index) => {
    node[key] ??= /^\d+$/.test(keys[index + 1]) ? [] : {};
    node = node[key];
  });
  node[keys[keys.length - 1]] = value;
}
