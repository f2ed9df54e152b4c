import fs from 'node:fs';
import path from 'node:path';
import plist from '@expo/plist';
import {XMLParser} from 'fast-xml-parser';
import {PROJECT_DIRECTORY} from '../../../scripts/lib/paths';

// Paths are relative to the project directory.

const GENERATED_DIRECTORIES = ['.cxx', '.gradle', 'Pods', 'build'];

export function readFile(file, encoding = 'utf8') {
  return fs.readFileSync(path.join(PROJECT_DIRECTORY, file), encoding);
}

export function findMissingFiles(files) {
  return files.filter(
    file => !fs.existsSync(path.join(PROJECT_DIRECTORY, file)),
  );
}

/** Lists the files under `directory` whose path matches `pattern`, sorted. */
export function listFiles(directory, pattern = /./) {
  return fs
    .readdirSync(path.join(PROJECT_DIRECTORY, directory), {withFileTypes: true})
    .filter(({name}) => !GENERATED_DIRECTORIES.includes(name))
    .flatMap(entry => {
      const file = `${directory}/${entry.name}`;
      return entry.isDirectory() ? listFiles(file) : file;
    })
    .filter(file => pattern.test(file))
    .sort();
}

/** Returns the first group of each match, and fails when the pattern has none. */
export function findMatches(text, pattern) {
  const matches = [...text.matchAll(pattern)].map(match => match[1]);
  if (matches.length === 0) {
    throw new Error(`No match for ${pattern}`);
  }
  return matches;
}

export function readPlist(file) {
  return plist.parse(readFile(file));
}

/** Throws on malformed XML. Every element is an array; attributes lose their prefix. */
export function readXml(file) {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    isArray: (name, jsonPath, isLeaf, isAttribute) => !isAttribute,
  });
  return parser.parse(readFile(file), true);
}
