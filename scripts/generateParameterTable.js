const fs = require('node:fs');
const path = require('node:path');
const definitions = require('../src/constants/parameters.json');
const {createParameterTables} = require('./lib/parameterTables');
const {PROJECT_DIRECTORY} = require('./lib/paths');

const HEADER_PATH = path.join(
  PROJECT_DIRECTORY,
  'native/engine/state/ParameterTable.h',
);

const TABLES = createParameterTables(definitions);
const OPTION_SETS = TABLES.optionSets;
const NATIVE_TYPES = {bool: 'bool', int: 'int', enum: 'int', float: 'float'};

const capitalize = word => word[0].toUpperCase() + word.slice(1);

/** Converts `filters.0.cutoff` to `kFilters0Cutoff`. */
function toConstantName(name) {
  return `k${name.split('.').map(capitalize).join('')}`;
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
    definition.default === null,
    ...['Labels', 'Values'].map(suffix =>
      definition.options ? toConstantName(definition.options) + suffix : '{}',
    ),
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

function formatOptionSet([name, options]) {
  const labels = options.map(({label}) => JSON.stringify(label));
  const values = options.map(({value}) => JSON.stringify(value));
  return [
    formatArray('const char*', `${toConstantName(name)}Labels`, labels),
    formatArray('OptionValue', `${toConstantName(name)}Values`, values),
  ].join('\n');
}

function formatSources() {
  const enumerators = [
    ...definitions.optionSets.modulationSource,
    {value: 'firstController', id: definitions.controllerSources.firstId},
  ].map(({value, id}) => `${toConstantName(value)} = ${id}`);
  const flags = OPTION_SETS.modulationSource.map(source => source.isSmoothed);
  return [
    `namespace source {\nenum Id : int ${formatList(enumerators)};\n}  // namespace source`,
    formatArray('bool', 'kIsSourceSmoothed', flags),
  ].join('\n\n');
}

function formatAddressGroup([name, members]) {
  const type = `${capitalize(name)}Addresses`;
  const fields = Object.keys(members[0]);
  const declarations = fields.map(field => `  int ${field};\n`).join('');
  const rows = members.map(
    member => `{${fields.map(field => member[field]).join(', ')}}`,
  );
  return `struct ${type} {\n${declarations}};\n${formatArray(type, `k${type}`, rows)}`;
}

function formatSettings() {
  const {settings} = TABLES;
  const castValue = (setting, value) =>
    `static_cast<${NATIVE_TYPES[setting.type]}>(${value})`;
  const members = settings.map(setting => {
    const value = castValue(setting, formatFloat(getNativeRange(setting)[2]));
    return `  ${NATIVE_TYPES[setting.type]} ${setting.path} = ${value};\n`;
  });
  const fromValues = settings.map(setting =>
    castValue(setting, `values[${setting.id}]`),
  );
  const toValues = settings.map(
    setting => `static_cast<float>(settings.${setting.path})`,
  );
  return [
    `struct Settings {\n${members.join('')}\n  bool operator==(const Settings&) const = default;\n};`,
    `using SettingValues = std::array<float, ${settings.length}>;`,
    `constexpr Settings createSettings(const SettingValues& values) { return ${formatList(fromValues)}; }`,
    `constexpr SettingValues getSettingValues(const Settings& settings) { return ${formatList(toValues)}; }`,
  ].join('\n\n');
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
  const divisionBeats = OPTION_SETS.division.map(division => division.beats);
  const sections = [
    '// Generated from src/constants/parameters.json by `npm run generate`. Do not edit.\n// clang-format off\n#pragma once',
    '#include <array>\n#include <cstdint>',
    '#include "engine/state/ParameterInfo.h"',
    'namespace sirocco {',
    formatLimits(),
    ...Object.entries(OPTION_SETS).map(formatOptionSet),
    formatArray('double', 'kDivisionBeats', divisionBeats),
    formatSources(),
    formatTable('param', 'kParameters', TABLES.parameters),
    ...Object.entries(TABLES.addressGroups).map(formatAddressGroup),
    formatTable('stepField', 'kStepFields', definitions.envelopeStepFields),
    formatTable('setting', 'kSettings', TABLES.settings),
    formatSettings(),
    formatDefaultEnvelope(),
    '}  // namespace sirocco',
  ];
  return `${sections.join('\n\n')}\n`;
}

if (require.main === module) {
  fs.writeFileSync(HEADER_PATH, createParameterTable());
}

module.exports = {HEADER_PATH, createParameterTable};
