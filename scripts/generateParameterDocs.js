/** Rewrites the generated section of docs/preset-format.md from parameters.json. */
const fs = require('node:fs');
const path = require('node:path');
const definitions = require('../src/constants/parameters.json');
const {PROJECT_DIRECTORY} = require('./lib/paths');

const PAGE_PATH = path.join(PROJECT_DIRECTORY, 'docs/preset-format.md');
const GENERATED_SECTION =
  /(<!-- prettier-ignore-start -->\n)[\s\S]*(<!-- prettier-ignore-end -->)/;
// Every filter, envelope and LFO has the fields of the one at index 0.
const NONZERO_INDEX = /\.[1-9]\./;

// The other units describe how a knob shows a plain number.
const UNIT_SYMBOLS = {
  hertz: ' Hz',
  milliseconds: ' ms',
  semitones: ' semitones',
  cents: ' cents',
  decibels: ' dB',
};

const formatCode = value => `\`${value}\``;

function formatTable(columnNames, rows) {
  return [columnNames, columnNames.map(() => '---'), ...rows]
    .map(cells => `| ${cells.join(' | ')} |`)
    .join('\n');
}

function formatValues({type, min, max, unit, options}) {
  if (type === 'bool') {
    return '`true`, `false`';
  }
  if (type === 'enum') {
    return `Set ${formatCode(options)}`;
  }
  const range = `${min} to ${max}${UNIT_SYMBOLS[unit] ?? ''}`;
  return type === 'int' ? `${range}, whole` : range;
}

function formatDefinitions(entries) {
  return formatTable(
    ['Path', 'Control', 'Values', 'Default', 'Destination'],
    entries.map(entry => [
      formatCode(entry.path),
      entry.label,
      formatValues(entry),
      formatCode(entry.default),
      entry.isDestination ? entry.scale : '',
    ]),
  );
}

function formatOptionSets() {
  const lastController = definitions.limits.controllerSourceCount - 1;
  return formatTable(
    ['Set', 'Values'],
    Object.entries(definitions.optionSets).map(([name, options]) => [
      formatCode(name),
      options.map(({value}) => formatCode(value)).join(', ') +
        (name === 'modulationSource'
          ? `, \`cc0\` to \`cc${lastController}\``
          : ''),
    ]),
  );
}

function createPage() {
  const section = [
    formatDefinitions(
      definitions.parameters.filter(
        ({path: parameterPath}) => !NONZERO_INDEX.test(parameterPath),
      ),
    ),
    '### Envelope step fields',
    formatDefinitions(definitions.envelopeStepFields),
    '### Option sets',
    formatOptionSets(),
  ].join('\n\n');
  return fs
    .readFileSync(PAGE_PATH, 'utf8')
    .replace(
      GENERATED_SECTION,
      (_, start, end) => `${start}\n${section}\n\n${end}`,
    );
}

if (require.main === module) {
  fs.writeFileSync(PAGE_PATH, createPage());
}

module.exports = {PAGE_PATH, createPage};
