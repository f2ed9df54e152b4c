const fs = require('node:fs');
const path = require('node:path');
const definitions = require('../src/constants/parameters.json');
const {PROJECT_DIRECTORY} = require('./lib/paths');

const HEADER_PATH = path.join(
  PROJECT_DIRECTORY,
  'native/engine/state/ParameterTable.h',
);

const OPTION_SETS = {
  ...definitions.optionSets,
  modulationSource: [
    ...definitions.optionSets.modulationSource,
    ...Array.from(
      {length: definitions.limits.controllerSourceCount},
      (_, number) => ({value: `cc${number}`}),
    ),
  ],
};

/** Converts `filters.0.cutoff` to `kFilters0Cutoff`. */
function toConstantName(name) {
  const words = name.split('.');
  return `k${words.map(word => word[0].toUpperCase() + word.slice(1)).join('')}`;
}

function formatFloat(value) {
  return Number.isInteger(value) ? `${value}.0f` : `${value}f`;
}

function findOptionIndex(optionSet, value) {
  return OPTION_SETS[optionSet].findIndex(option => option.value === value);
}

/** Returns [min, max, default]. Natively, a bool is 0 or 1 and an enum its option index. */
function getNativeRange({type, min, max, options, default: defaultValue}) {
  if (type === 'enum') {
    const lastIndex = OPTION_SETS[options].length - 1;
    return [0, lastIndex, findOptionIndex(options, defaultValue)];
  }
  return type === 'bool'
    ? [0, 1, Number(defaultValue)]
    : [min, max, defaultValue ?? 0];
}

function formatInfo(definition) {
  const fields = [
    JSON.stringify(definition.path),
    JSON.stringify(definition.label),
    JSON.stringify(definition.group ?? ''),
    JSON.stringify(definition.unit ?? ''),
    `ParameterType::${toConstantName(definition.type)}`,
    `ParameterScale::${toConstantName(definition.scale ?? 'linear')}`,
    ...getNativeRange(definition).map(formatFloat),
    definition.scope === 'global',
    definition.isDestination === true,
    definition.options ? `${toConstantName(definition.options)}Labels` : '{}',
  ];
  return `{${fields.join(', ')}}`;
}

function formatList(items) {
  return `{\n${items.map(item => `    ${item},\n`).join('')}}`;
}

function formatArray(type, name, items) {
  const arrayType = `std::array<${type}, ${items.length}>`;
  return `inline constexpr ${arrayType} ${name} = {${formatList(items)}};`;
}

function formatEnum(namespace, names) {
  const enumerators = formatList(names.map(toConstantName));
  return `namespace ${namespace} {\nenum Index : int ${enumerators};\n}  // namespace ${namespace}`;
}

function formatTable(namespace, name, entries) {
  const paths = entries.map(entry => entry.path);
  return [
    formatEnum(namespace, paths),
    formatArray('ParameterInfo', name, entries.map(formatInfo)),
  ].join('\n\n');
}

function formatLimits() {
  const constants = Object.entries(definitions.limits).map(([name, value]) => {
    const type = value < 2 ** 31 ? 'int' : 'std::int64_t';
    return `inline constexpr ${type} ${toConstantName(name)} = ${value};\n`;
  });
  return `namespace limits {\n${constants.join('')}}  // namespace limits`;
}

function formatOptionLabels([name, options]) {
  const labels = options.map(({label, value}) =>
    JSON.stringify(label ?? value.toUpperCase()),
  );
  return formatArray('const char*', `${toConstantName(name)}Labels`, labels);
}

function formatDefaultEnvelope() {
  const {steps, loopStart, loopEnd} = definitions.defaultEnvelope;
  const items = steps.map(step => {
    const numbers = [step.level, step.curve, step.durationMs].map(formatFloat);
    return `{${numbers.join(', ')}, ${findOptionIndex('division', step.division)}}`;
  });
  return [
    formatArray('EnvelopeStep', 'kDefaultEnvelopeSteps', items),
    `inline constexpr int kDefaultLoopStart = ${loopStart};`,
    `inline constexpr int kDefaultLoopEnd = ${loopEnd};`,
  ].join('\n');
}

function createParameterTable() {
  const sourceNames = definitions.optionSets.modulationSource.map(
    source => source.value,
  );
  const divisionBeats = OPTION_SETS.division.map(division => division.beats);
  const sections = [
    '// Generated from src/constants/parameters.json by `npm run generate`. Do not edit.\n// clang-format off\n#pragma once',
    '#include <array>\n#include <cstdint>',
    '#include "engine/state/ParameterInfo.h"',
    'namespace sirocco {',
    formatLimits(),
    ...Object.entries(OPTION_SETS).map(formatOptionLabels),
    formatArray('double', 'kDivisionBeats', divisionBeats),
    formatEnum('source', [...sourceNames, 'firstController']),
    formatTable('param', 'kParameters', definitions.parameters),
    formatTable('stepField', 'kStepFields', definitions.envelopeStepFields),
    formatTable('setting', 'kSettings', definitions.settings),
    formatDefaultEnvelope(),
    '}  // namespace sirocco',
  ];
  return `${sections.join('\n\n')}\n`;
}

if (require.main === module) {
  fs.writeFileSync(HEADER_PATH, createParameterTable());
}

module.exports = {HEADER_PATH, createParameterTable};
