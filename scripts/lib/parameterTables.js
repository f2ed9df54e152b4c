// What the engine needs to know of parameters.json, by permanent number.

const GROUP_PATH = /^(\w+)s\.(\d+)\.(\w+)$/;

/** Orders `entries` by `key`, whose values must be 0, 1, 2 and so on. */
function sortByNumber(entries, key, listName) {
  const sorted = [...entries].sort((first, second) => first[key] - second[key]);
  const index = sorted.findIndex((entry, number) => entry[key] !== number);
  if (index !== -1) {
    throw new Error(`Exactly one of the ${listName} must have ${key} ${index}`);
  }
  return sorted;
}

function listSources({optionSets, controllerSources, limits}) {
  const controllers = Array.from(
    {length: limits.controllerSourceCount},
    (_, number) => ({
      id: controllerSources.firstId + number,
      value: `cc${number}`,
      label: `CC${number}`,
      isSmoothed: controllerSources.isSmoothed,
    }),
  );
  const sources = [...optionSets.modulationSource, ...controllers];
  const incomplete = sources.find(source => source.isSmoothed === undefined);
  if (incomplete) {
    throw new Error(`The source ${incomplete.value} must state isSmoothed`);
  }
  return sortByNumber(sources, 'id', 'modulation sources');
}

/** Collects `filters.1.cutoff` and its like as `{filter: [, {cutoff: 38}]}`. */
function groupAddresses(parameters) {
  const groups = {};
  for (const {path, address} of parameters) {
    const [, name, index, field] = GROUP_PATH.exec(path) ?? [];
    if (name) {
      groups[name] ??= [];
      groups[name][index] = {...groups[name][index], [field]: address};
    }
  }
  for (const [name, members] of Object.entries(groups)) {
    const listFields = member => String(Object.keys(member).sort());
    if (new Set(members.map(listFields)).size > 1) {
      throw new Error(`Every ${name} must have the same fields`);
    }
  }
  return groups;
}

/** In each returned list, an entry's index is the number that a state saves. */
function createParameterTables(definitions) {
  return {
    parameters: sortByNumber(definitions.parameters, 'address', 'parameters'),
    settings: sortByNumber(definitions.settings, 'id', 'settings'),
    optionSets: {
      ...definitions.optionSets,
      modulationSource: listSources(definitions),
    },
    addressGroups: groupAddresses(definitions.parameters),
  };
}

module.exports = {createParameterTables};
